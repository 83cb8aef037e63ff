import { screen } from '@testing-library/react-native';
import InboxScreen from '../../src/screens/inbox/InboxScreen';
import {
  buildCallInstructions,
  buildMailNotice,
  buildPhoneMessage,
} from '../factories/inbox';
import { buildPage } from '../factories/page';
import { mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

beforeEach(() => {
  mockResponse('GET /call-instructions', buildCallInstructions());
});

it('shows the loaded content', async () => {
  mockResponse('GET /phone-messages', buildPage([buildPhoneMessage()]));

  renderScreen(InboxScreen);

  expect(await screen.findByText('Marcus Webb')).toBeOnTheScreen();
});

it('titles a mail notice by its sender', async () => {
  mockResponse('GET /mail-notices', buildPage([buildMailNotice()]));

  renderScreen(InboxScreen, { params: { segment: 'mail' } });

  expect(await screen.findByText('Fenwick Print')).toBeOnTheScreen();
});

it.each([
  ['calls', 'GET /phone-messages', 'No messages'],
  ['mail', 'GET /mail-notices', 'No mail waiting'],
])('shows the empty state of %s', async (segment, route, expectedText) => {
  mockResponse(route, buildPage([]));

  renderScreen(InboxScreen, { params: { segment } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('shows active call instructions above the messages', async () => {
  mockResponse('GET /phone-messages', buildPage([buildPhoneMessage()]));
  mockResponse('GET /call-instructions', {
    version: 1,
    text: 'Take a message',
    untilDate: '2027-02-19',
  });

  renderScreen(InboxScreen);

  expect(
    await screen.findByText('Instructions until Feb 19'),
  ).toBeOnTheScreen();
});
