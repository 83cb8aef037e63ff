import { screen } from '@testing-library/react-native';
import { buildOwnMessage } from '../factories/community';
import { buildHome, buildProfile } from '../factories/home';
import { mockError, mockResponse } from '../support/mockApi';
import { mockThread, renderChat } from '../support/renderChat';
import { fillFields, pressButton } from '../support/userActions';

const ACCEPTANCE_ROUTE = 'PUT /me/community-rules-acceptance';

let socket;

function listSentTexts() {
  return socket.emitWithAck.mock.calls.map(([, payload]) => payload.text);
}

async function acceptRules() {
  mockResponse(ACCEPTANCE_ROUTE, buildProfile());
  mockResponse('GET /home', buildHome());
  await pressButton('Agree and send');
  await screen.findByText('09:05 · Sent');
}

beforeEach(async () => {
  mockThread([]);
  const member = buildProfile({ communityRulesAcceptedAt: null });
  ({ socket } = await renderChat({}, { home: buildHome({ member }) }));
  socket.emitWithAck.mockImplementation(
    async (_name, { clientMessageId, text }) =>
      buildOwnMessage({ clientMessageId, text }),
  );
  fillFields({ Message: 'Coffee?' });
  await pressButton('Send');
});

it('sends the typed text once the rules are accepted', async () => {
  await acceptRules();

  expect(listSentTexts()).toEqual(['Coffee?']);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('does not ask again for the next message', async () => {
  await acceptRules();
  fillFields({ Message: 'At ten?' });

  await pressButton('Send');

  expect(listSentTexts()).toEqual(['Coffee?', 'At ten?']);
});

it('keeps the typed text when the rules are dismissed', async () => {
  await pressButton('Close');

  expect(listSentTexts()).toEqual([]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Coffee?');
});

it('keeps the typed text when the acceptance fails', async () => {
  mockError(ACCEPTANCE_ROUTE, 500, 'internal_error');

  await pressButton('Agree and send');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(listSentTexts()).toEqual([]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Coffee?');
});
