import { screen, waitFor } from '@testing-library/react-native';
import PhoneMessageReplyScreen from '../../src/screens/inbox/PhoneMessageReplyScreen';
import { OPEN_REPLY, buildPhoneMessage } from '../factories/inbox';
import { mockError, mockResponse } from '../support/mockApi';
import { renderLoadedScreen } from '../support/renderScreen';
import { fillFields, pressButton } from '../support/userActions';

const route = 'PUT /phone-messages/{phoneMessageId}/reply';

function openReplyForm(overrides) {
  mockResponse(
    'GET /phone-messages/{phoneMessageId}',
    buildPhoneMessage(overrides),
  );
  return renderLoadedScreen(PhoneMessageReplyScreen, {
    params: { messageId: 'message-1' },
  });
}

it('sends a suggested reply and closes', async () => {
  const requests = mockResponse(route, buildPhoneMessage(OPEN_REPLY));
  const { isScreenOpen } = await openReplyForm();

  await pressButton('Ask them to e-mail me');
  await pressButton('Send to reception');

  await waitFor(() => expect(isScreenOpen()).toBe(false));
  expect(requests[0].body).toEqual({ text: 'Ask them to e-mail me' });
});

it('starts from a reply that is not done yet', async () => {
  await openReplyForm(OPEN_REPLY);

  expect(await screen.findByLabelText('Your reply')).toHaveDisplayValue(
    OPEN_REPLY.replyText,
  );
});

it('keeps the text when sending fails', async () => {
  mockError(route, 404, 'not_found');
  await openReplyForm();
  fillFields({ 'Your reply': 'At 16:00' });

  await pressButton('Send to reception');

  expect(
    await screen.findByText('This is no longer available.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Your reply')).toHaveDisplayValue('At 16:00');
});
