import { screen } from '@testing-library/react-native';
import InboxScreen from '../../src/screens/inbox/InboxScreen';
import {
  buildCallInstructions,
  buildMailNotice,
  buildPhoneMessage,
} from '../factories/inbox';
import { buildPage } from '../factories/page';
import { describeQueryStates } from '../support/describeQueryStates';
import { mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';

beforeEach(() => {
  mockResponse('GET /call-instructions', buildCallInstructions());
});

describeQueryStates(InboxScreen, {
  route: 'GET /phone-messages',
  response: buildPage([buildPhoneMessage()]),
  expectedText: 'Marcus Webb',
});

describeQueryStates(InboxScreen, {
  route: 'GET /mail-notices',
  params: { segment: 'mail' },
  response: buildPage([buildMailNotice()]),
  expectedText: 'From Fenwick Print',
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
    text: 'Take a message',
    untilDate: '2027-02-19',
  });

  renderScreen(InboxScreen);

  expect(
    await screen.findByText('Instructions until Feb 19'),
  ).toBeOnTheScreen();
});
