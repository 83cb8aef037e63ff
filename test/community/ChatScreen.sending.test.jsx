import { screen, waitFor } from '@testing-library/react-native';
import { buildOwnMessage } from '../factories/community';
import { mockThread, renderChat } from '../support/renderChat';
import { setOffline } from '../support/renderScreen';
import { fillFields, pressButton } from '../support/userActions';

let socket;
let receiveEvent;

function buildStoredMessage({ clientMessageId, text }) {
  return buildOwnMessage({ clientMessageId, text });
}

/** Returns the payload of the send. */
async function sendFailingMessage() {
  socket.emitWithAck.mockRejectedValueOnce(
    new Error('operation has timed out'),
  );
  fillFields({ Message: 'Coffee?' });
  await pressButton('Send');
  await screen.findByText('Not sent');
  return socket.emitWithAck.mock.lastCall[1];
}

beforeEach(async () => {
  mockThread([]);
  ({ socket, receiveEvent } = await renderChat());
  socket.emitWithAck.mockImplementation(async (_name, payload) =>
    buildStoredMessage(payload),
  );
});

it('sends the trimmed text and clears the composer', async () => {
  fillFields({ Message: ' Coffee? ' });

  await pressButton('Send');

  expect(await screen.findByText('09:05 · Sent')).toBeOnTheScreen();
  expect(socket.emitWithAck).toHaveBeenCalledWith('message:send', {
    toId: 'member-2',
    text: 'Coffee?',
    clientMessageId: expect.any(String),
  });
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('retries a failed send with the same clientMessageId', async () => {
  const payload = await sendFailingMessage();

  await pressButton('Retry');

  expect(await screen.findByText('09:05 · Sent')).toBeOnTheScreen();
  expect(socket.emitWithAck).toHaveBeenNthCalledWith(
    2,
    'message:send',
    payload,
  );
});

it('shows a message once when only its acknowledgement was lost', async () => {
  const payload = await sendFailingMessage();

  await receiveEvent('message:new', buildStoredMessage(payload));

  await screen.findByText('09:05 · Sent');
  expect(screen.getAllByText('Coffee?')).toHaveLength(1);
});

it('discards a failed send', async () => {
  await sendFailingMessage();

  await pressButton('Discard');

  await waitFor(() =>
    expect(screen.queryByText('Coffee?')).not.toBeOnTheScreen(),
  );
});

it('explains a refused send', async () => {
  socket.emitWithAck.mockResolvedValue({
    code: 'recipient_unavailable',
    message: 'refused',
  });
  fillFields({ Message: 'Coffee?' });

  await pressButton('Send');

  expect(
    await screen.findByText(
      "Not sent · This member can't receive your messages.",
    ),
  ).toBeOnTheScreen();
});

it('names the length limit and keeps a longer text unsent', () => {
  fillFields({ Message: 'x'.repeat(4001) });

  expect(screen.getByText(/up to 4000 characters/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

it.each([
  ['the socket is down', () => receiveEvent('disconnect', 'transport close')],
  ['offline', setOffline],
])('disables only Send while %s', async (_state, loseConnection) => {
  fillFields({ Message: 'Coffee?' });

  await loseConnection();

  expect(screen.getByDisplayValue('Coffee?')).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
