const mockFetch = jest.fn();

/** Loads the script anew, because it reads `process.env` on import. */
function selectDevEnvironment(variables) {
  jest.replaceProperty(process, 'env', variables);
  jest.spyOn(global, 'fetch').mockImplementation(mockFetch);
  let script;
  jest.isolateModules(() => {
    script = require('../../../scripts/expoEnvironment');
  });
  return script.selectDevEnvironment();
}

it.each([
  ['answers', async () => ({ ok: true }), undefined],
  ['is blocked by a proxy', async () => ({ ok: false }), '1'],
  ['is unreachable', () => Promise.reject(new TypeError('fetch failed')), '1'],
])(
  "sets EXPO_OFFLINE only if necessary when Expo's API %s",
  async (_, respond, expected) => {
    mockFetch.mockImplementation(respond);

    const environment = await selectDevEnvironment({});

    expect(environment.EXPO_OFFLINE).toBe(expected);
  },
);

it("keeps the caller's EXPO_OFFLINE without a request", async () => {
  const environment = await selectDevEnvironment({ EXPO_OFFLINE: '0' });

  expect(environment.EXPO_OFFLINE).toBe('0');
  expect(mockFetch).not.toHaveBeenCalled();
});
