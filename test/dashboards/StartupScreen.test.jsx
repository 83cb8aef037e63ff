import { screen } from '@testing-library/react-native';
import {
  mockError,
  mockNetworkError,
  mockPendingResponse,
  mockResponse,
} from '../support/mockApi';
import {
  buildMemberHome,
  findGreeting,
  renderApp,
  setUpSignedInPhone,
} from '../support/renderApp';
import { pressButton } from '../support/userActions';

let deviceServices;

beforeEach(async () => {
  deviceServices = await setUpSignedInPhone();
});

it('shows a skeleton and no tabs until Home answers', async () => {
  mockPendingResponse('GET /home');

  renderApp(deviceServices);

  expect(
    await screen.findByRole('progressbar', { name: 'Loading' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).not.toBeOnTheScreen();
});

it('opens Home on Retry after an error', async () => {
  mockError('GET /home', 500, 'server_error');
  renderApp(deviceServices);
  await screen.findByText("We couldn't load this");
  mockResponse('GET /home', buildMemberHome('Ana'));

  await pressButton('Retry');

  expect(await findGreeting('Ana')).toBeOnTheScreen();
});

it('explains that nothing is cached when the server is unreachable', async () => {
  mockNetworkError('GET /home');

  renderApp(deviceServices);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it.each([
  ['fails', () => mockError('GET /home', 500, 'server_error')],
  ['is unreachable', () => mockNetworkError('GET /home')],
])('offers Sign out when Home %s', async (_, mockHome) => {
  mockHome();
  renderApp(deviceServices);

  await pressButton('Sign out');

  expect(await screen.findByText('Send me a code')).toBeOnTheScreen();
  expect(screen.queryByText('You were signed out')).not.toBeOnTheScreen();
});
