import { screen } from '@testing-library/react-native';
import TicketsScreen from '../../src/screens/help/TicketsScreen';
import { buildDeskReply, buildTicket } from '../factories/help';
import { buildPage } from '../factories/page';
import { mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

it('opens a ticket with an unread reply', async () => {
  mockResponse(
    'GET /tickets',
    buildPage([buildTicket({ read: false, lastMessage: buildDeskReply() })]),
  );
  const { navigations } = renderScreen(TicketsScreen);

  await pressButton(/Unread · Reception: On my way/);

  expect(navigations).toEqual([
    { name: 'Ticket', params: { ticketId: 'ticket-1' } },
  ]);
});

it('has an empty state', async () => {
  mockResponse('GET /tickets', buildPage([]));

  renderScreen(TicketsScreen);

  expect(await screen.findByText('How can we help?')).toBeOnTheScreen();
});
