import { screen, waitFor } from '@testing-library/react-native';
import TicketScreen from '../../src/screens/help/TicketScreen';
import { buildCreditNote } from '../factories/billing';
import {
  buildChargeTicket,
  buildDeskReply,
  buildTicket,
  buildTicketMessage,
} from '../factories/help';
import { buildPage } from '../factories/page';
import {
  mockDelayedResponse,
  mockError,
  mockNetworkError,
  mockResponse,
} from '../support/mockApi';
import { renderLoadedScreen, setOffline } from '../support/renderScreen';
import { fillFields, pressButton } from '../support/userActions';

const SEND_ROUTE = 'POST /tickets/{ticketId}/messages';

function renderTicket(ticket = buildTicket(), reply = buildDeskReply()) {
  mockResponse('GET /tickets/{ticketId}', ticket);
  mockResponse(
    'GET /tickets/{ticketId}/messages',
    buildPage([reply, buildTicketMessage()]),
  );
  return renderLoadedScreen(TicketScreen, { params: { ticketId: ticket.id } });
}

function sendReply(text) {
  fillFields({ Message: text });
  return pressButton('Send');
}

it('names the staff member who replied', async () => {
  await renderTicket();

  expect(
    screen.getByLabelText('Rosa Marín, reception: On my way.'),
  ).toBeOnTheScreen();
});

it('marks the newest loaded message read', async () => {
  const requests = mockResponse('POST /tickets/{ticketId}/read');

  await renderTicket(buildTicket({ read: false }));

  await waitFor(() => expect(requests[0].body).toEqual({ lastSequence: 2 }));
});

it('says that a reply reopens a resolved ticket', async () => {
  await renderTicket(buildTicket({ status: 'resolved' }));

  expect(screen.getByPlaceholderText('Reply to reopen')).toBeOnTheScreen();
});

it('clears a stored reply, and keeps what was typed meanwhile', async () => {
  const { sendResponse } = mockDelayedResponse(SEND_ROUTE);
  await renderTicket();
  await sendReply('Thanks.');
  fillFields({ Message: 'Thanks. One more thing' });

  await sendResponse(buildTicket(), 201);

  expect(await screen.findByDisplayValue('One more thing')).toBeOnTheScreen();
});

it('keeps a refused reply and names the limit', async () => {
  mockError(SEND_ROUTE, 429, 'too_many_messages');
  await renderTicket();

  await sendReply('Thanks.');

  expect(await screen.findByText(/60 messages a minute/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Thanks.')).toBeOnTheScreen();
});

it('retries a reply with the same Idempotency-Key', async () => {
  const requests = mockNetworkError(SEND_ROUTE);
  await renderTicket();
  await sendReply('Thanks.');

  await pressButton('Send');

  expect(requests[1].headers['idempotency-key']).toBe(
    requests[0].headers['idempotency-key'],
  );
});

it('sends another text after a lost response as a new reply', async () => {
  const requests = mockNetworkError(SEND_ROUTE);
  await renderTicket();
  await sendReply('Thanks.');

  await sendReply('One more thing');

  expect(requests[1].headers['idempotency-key']).not.toBe(
    requests[0].headers['idempotency-key'],
  );
});

it('disables Send while offline', async () => {
  await renderTicket();
  fillFields({ Message: 'Thanks.' });

  setOffline();

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it('opens the usage behind a questioned line', async () => {
  const ticket = buildChargeTicket();
  const { month, serviceCode } = ticket.charge.line;
  const { navigations } = await renderTicket(ticket);

  await pressButton(/by 3 people/);

  expect(navigations).toEqual([
    { name: 'UsageEntries', params: { month, serviceCode } },
  ]);
});

it('shows a credit note with what is left to pay', async () => {
  await renderTicket(
    buildChargeTicket(),
    buildDeskReply({ text: null, creditNote: buildCreditNote() }),
  );

  expect(screen.getByText('CN-00007 · now $591.60 to pay')).toBeOnTheScreen();
});
