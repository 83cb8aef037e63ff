import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import SignInScreen from '../../src/screens/auth/SignInScreen';
import {
  API_URL,
  mockError,
  mockNetworkError,
  mockResponse,
} from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { fillFields, pressButton, pressControl } from '../support/userActions';

it('opens code entry for the normalized address', async () => {
  mockResponse('POST /auth/code', { resendDelaySeconds: 30 });
  const { navigations } = renderScreen(SignInScreen);
  fillFields({ 'E-mail': ' Ana@Example.com' });

  await pressButton('Send me a code');

  await waitFor(() =>
    expect(navigations).toEqual([
      {
        name: 'CodeEntry',
        params: { email: 'ana@example.com', resendDelaySeconds: 30 },
      },
    ]),
  );
});

it('shows a field error for a malformed address', async () => {
  renderScreen(SignInScreen);
  fillFields({ 'E-mail': 'ana' });

  await pressButton('Send me a code');

  expect(
    await screen.findByText('Enter an address like name@company.com'),
  ).toBeOnTheScreen();
});

it('keeps the address when the server is unreachable', async () => {
  mockNetworkError('POST /auth/code');
  renderScreen(SignInScreen);
  fillFields({ 'E-mail': 'ana@example.com' });

  await pressButton('Send me a code');

  expect(await screen.findByText(/can't reach the center/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ana@example.com');
});

it('hides Google when it is not configured', () => {
  renderScreen(SignInScreen, { deviceServices: { googleSignIn: null } });

  expect(screen.queryByText('Continue with Google')).not.toBeOnTheScreen();
});

it('tells an uninvited Google account to ask reception', async () => {
  mockError('POST /auth/google', 403, 'not_registered');
  renderScreen(SignInScreen, {
    deviceServices: {
      googleSignIn: { requestIdToken: async () => 'id-token' },
    },
  });

  await pressButton('Continue with Google');

  expect(
    await screen.findByText(/isn't registered with the center/),
  ).toBeOnTheScreen();
});

it.each([
  [
    'accepted',
    () => mockResponse('POST /auth/code', { resendDelaySeconds: 30 }),
  ],
  ['rate-limited', () => mockError('POST /auth/code', 429, 'too_many_codes')],
])(
  'opens code entry without a new code after a request was %s',
  async (_, mockCodeRoute) => {
    const requests = mockCodeRoute();
    const { navigations } = renderScreen(SignInScreen);
    fillFields({ 'E-mail': 'ana@example.com' });
    await pressButton('Send me a code');

    await pressButton('I already have a code');

    expect(navigations.at(-1)).toEqual({
      name: 'CodeEntry',
      params: { email: 'ana@example.com', resendDelaySeconds: 0 },
    });
    expect(requests).toHaveLength(1);
  },
);

it('opens the privacy page', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  renderScreen(SignInScreen);

  await pressControl('link', /^Privacy/);

  expect(openUrl).toHaveBeenLastCalledWith(`${API_URL}/privacy`);
});
