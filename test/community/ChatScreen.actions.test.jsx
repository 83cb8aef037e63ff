import { screen } from '@testing-library/react-native';
import {
  buildChatMessage,
  buildOwnMessage,
  buildPublicProfile,
  buildReport,
} from '../factories/community';
import { mockError, mockResponse } from '../support/mockApi';
import { mockThread, renderChat } from '../support/renderChat';
import { pressButton, pressControl } from '../support/userActions';

const DELETE_ROUTE = 'DELETE /chat-messages/{chatMessageId}';
const REPORT_ROUTE = 'POST /chat-messages/{chatMessageId}/reports';
const OWN_MESSAGE = buildOwnMessage({ sequence: 2 });

async function deleteOwnMessage() {
  await pressButton('You: Message 2');
  await pressButton('Delete message');
  await pressButton('Delete for both');
}

async function reportReceivedMessage(label = 'Message 1') {
  await pressButton(label);
  await pressButton('Report message');
  await pressControl('radio', 'Spam');
  await pressButton('Send report');
}

let receiveEvent;

beforeEach(async () => {
  mockThread([buildChatMessage(), OWN_MESSAGE]);
  ({ receiveEvent } = await renderChat());
});

it('deletes an own message', async () => {
  mockResponse(DELETE_ROUTE, { ...OWN_MESSAGE, text: null });

  await deleteOwnMessage();

  expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
});

it('shows why a deletion failed', async () => {
  mockError(DELETE_ROUTE, 404, 'not_found');

  await deleteOwnMessage();

  expect(
    await screen.findByText('This is no longer available.'),
  ).toBeOnTheScreen();
});

it('reports a received message with a reason', async () => {
  const requests = mockResponse(
    REPORT_ROUTE,
    buildReport({ hasReviewer: true }),
  );

  await reportReceivedMessage();

  expect(await screen.findByText('Reported to reception')).toBeOnTheScreen();
  expect(requests).toMatchObject([
    { params: { chatMessageId: 'message-1' }, body: { reason: 'spam' } },
  ]);
});

it('keeps the reason when a report fails', async () => {
  mockError(REPORT_ROUTE, 409, 'message_deleted');

  await reportReceivedMessage();

  expect(await screen.findByText(/too long ago/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Spam' })).toBeChecked();
});

it('replaces the composer after a block', async () => {
  mockResponse('PUT /blocks/{memberId}');
  mockResponse(
    'GET /members/{memberId}',
    buildPublicProfile({ isBlocked: true }),
  );
  await pressButton('More actions');
  await pressButton('Block');

  await pressButton('Block member');

  expect(await screen.findByText('You blocked Maya.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).not.toBeOnTheScreen();
});

it('reports a message that its sender deleted', async () => {
  mockResponse(REPORT_ROUTE, buildReport({ hasReviewer: true }));
  await receiveEvent('message:deleted', buildChatMessage({ text: null }));

  await reportReceivedMessage('Message deleted');

  expect(await screen.findByText('Reported to reception')).toBeOnTheScreen();
});

it('says when no staff member can read the report', async () => {
  mockResponse(REPORT_ROUTE, buildReport({ hasReviewer: false }));

  await reportReceivedMessage();

  expect(await screen.findByText(/no other staff/)).toBeOnTheScreen();
});
