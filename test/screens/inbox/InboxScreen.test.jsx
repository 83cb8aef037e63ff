import { screen } from '@testing-library/react-native';
import InboxScreen from '../../../src/screens/inbox/InboxScreen';
import { buildMailNotice, buildPhoneMessage } from '../../factories/inbox';
import { buildPage } from '../../factories/page';
import { describeQueryStates } from '../../support/describeQueryStates';
import { mockResponse } from '../../support/mockApi';
import { renderScreen } from '../../support/renderScreen';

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
