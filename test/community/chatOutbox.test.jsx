import { QueryClientProvider, focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { createQueryClient } from '../../src/api/client/queryCache';
import { useDraft } from '../../src/api/community/chatOutbox';

let queryClient;
let openDraft;

function renderDraft(partnerId) {
  return renderHook(() => useDraft(partnerId), {
    wrapper: props => <QueryClientProvider client={queryClient} {...props} />,
  });
}

function readSavedDraft(partnerId) {
  return renderDraft(partnerId).result.current[0];
}

beforeEach(() => {
  queryClient = createQueryClient();
  openDraft = renderDraft('member-2');
  const [, setDraft] = openDraft.result.current;
  act(() => setDraft('Coffee?'));
});

it.each([
  ['member-2', 'Coffee?'],
  ['member-3', ''],
])(
  'after leaving a draft for member-2, opens %s with "%s"',
  (partnerId, expectedText) => {
    openDraft.unmount();

    expect(readSavedDraft(partnerId)).toBe(expectedText);
  },
);

it('saves an open draft when the app enters the background', () => {
  focusManager.setFocused(false);

  expect(readSavedDraft('member-2')).toBe('Coffee?');
});
