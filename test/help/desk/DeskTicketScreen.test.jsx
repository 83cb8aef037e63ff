import { screen } from '@testing-library/react-native';
import DeskTicketScreen from '../../../src/screens/help/desk/DeskTicketScreen';
import {
  buildChargeTicket,
  buildTicket,
  buildTicketMessage,
} from '../../factories/help';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { renderLoadedDeskScreen } from '../../support/renderScreen';
import { pressButton } from '../../support/userActions';

function renderTicket(ticket = buildTicket()) {
  mockResponse('GET /desk/tickets/{ticketId}', ticket);
  mockResponse(
    'GET /desk/tickets/{ticketId}/messages',
    buildPage([buildTicketMessage()]),
  );
  return renderLoadedDeskScreen(DeskTicketScreen, {
    params: { ticketId: ticket.id },
  });
}

it('resolves up to the message on screen', async () => {
  const requests = mockResponse(
    'POST /desk/tickets/{ticketId}/resolve',
    buildTicket({ status: 'resolved' }),
  );
  await renderTicket(
    buildTicket({ lastMessage: buildTicketMessage({ sequence: 2 }) }),
  );

  await pressButton('Mark resolved');

  expect(requests[0].body).toEqual({ lastSequence: 1 });
});

it('starts a credit note for the questioned line', async () => {
  const { navigations } = await renderTicket(buildChargeTicket());

  await pressButton('Credit note');

  expect(navigations).toEqual([
    {
      name: 'NewCreditNote',
      params: { invoiceId: 'invoice-1', lineId: 'line-1' },
    },
  ]);
});

it('offers no credit note for a void invoice', async () => {
  await renderTicket(buildChargeTicket({ invoiceStatus: 'void' }));

  expect(
    screen.queryByRole('button', { name: 'Credit note' }),
  ).not.toBeOnTheScreen();
});

it('replaces the composer if the member cannot read the ticket', async () => {
  await renderTicket(buildTicket({ canMemberRead: false }));

  expect(screen.getByText(/can no longer see this/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});
