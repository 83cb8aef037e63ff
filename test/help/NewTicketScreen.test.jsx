import { screen } from '@testing-library/react-native';
import NewTicketScreen from '../../src/screens/help/NewTicketScreen';
import { buildTicket } from '../factories/help';
import { mockError, mockResponse } from '../support/mockApi';
import { renderScreen } from '../support/renderScreen';
import { fillFields, pressButton } from '../support/userActions';

const TICKET_NAVIGATION = { name: 'Ticket', params: { ticketId: 'ticket-1' } };

function renderFilledForm() {
  const photoPicker = {
    pickPhoto: async () => ({ uri: 'file:///printer.jpg' }),
  };
  const view = renderScreen(NewTicketScreen, {
    deviceServices: { photoPicker },
  });
  fillFields({ 'What do you need?': 'The printer is jammed.' });
  return view;
}

it('opens the new ticket', async () => {
  const requests = mockResponse('POST /tickets', buildTicket());
  const { navigations } = renderFilledForm();

  await pressButton('Send to reception');

  expect(requests[0].body).toEqual({ text: 'The printer is jammed.' });
  expect(navigations).toEqual([TICKET_NAVIGATION]);
});

it('reports a refused photo, and still opens the ticket', async () => {
  mockResponse('POST /tickets', buildTicket());
  mockError('POST /tickets/{ticketId}/photos', 422, 'invalid_photo');
  const { navigations } = renderFilledForm();
  await pressButton('Gallery');

  await pressButton('Send to reception');

  expect(
    await screen.findByText("“Send photo” didn't go through"),
  ).toBeOnTheScreen();
  expect(navigations).toEqual([TICKET_NAVIGATION]);
});

it('opens the list if an earlier attempt created the ticket', async () => {
  mockError('POST /tickets', 409, 'idempotency_key_reused');
  const { navigations } = renderFilledForm();

  await pressButton('Send to reception');

  expect(navigations).toEqual([{ name: 'Tickets' }]);
});
