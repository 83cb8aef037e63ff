import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import PhoneMessageScreen from '../../src/screens/inbox/PhoneMessageScreen';
import { OPEN_REPLY, buildPhoneMessage } from '../factories/inbox';
import { mockPendingResponse, mockResponse } from '../support/mockApi';
import { renderScreen, setOffline } from '../support/renderScreen';
import { pressButton } from '../support/userActions';

const route = 'GET /phone-messages/{phoneMessageId}';
const params = { messageId: 'message-1' };

async function openMessage(overrides) {
  mockResponse(route, buildPhoneMessage(overrides));
  renderScreen(PhoneMessageScreen, { params });
  await screen.findByText('Marcus Webb');
}

it('shows the loaded content', async () => {
  mockResponse(route, buildPhoneMessage());

  renderScreen(PhoneMessageScreen, { params });

  expect(await screen.findByText('Please call back.')).toBeOnTheScreen();
});

it('marks an unread message as read', async () => {
  const requests = mockPendingResponse(
    'POST /phone-messages/{phoneMessageId}/read',
  );

  await openMessage({ read: false });

  await waitFor(() => expect(requests).toHaveLength(1));
});

it('dials the caller on Call back', async () => {
  Linking.openURL.mockResolvedValue(true);
  await openMessage();

  await pressButton('Call back');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550147');
});

it('shows no error when the call prompt is cancelled', async () => {
  Linking.canOpenURL.mockResolvedValue(true);
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  await openMessage();

  await pressButton('Call back');

  expect(Linking.canOpenURL).toHaveBeenCalled();
  expect(
    screen.queryByText("This device can't make calls."),
  ).not.toBeOnTheScreen();
});

it('explains that the device has no dialer', async () => {
  Linking.canOpenURL.mockResolvedValue(false);
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  await openMessage();

  await pressButton('Call back');

  expect(
    await screen.findByText("This device can't make calls."),
  ).toBeOnTheScreen();
});

it('hides Call back without a number', async () => {
  await openMessage({ callerNumber: null });

  expect(
    screen.queryByRole('button', { name: 'Call back' }),
  ).not.toBeOnTheScreen();
});

it('allows Call back but not Reply when offline', async () => {
  await openMessage();

  setOffline();

  expect(screen.getByRole('button', { name: 'Call back' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Reply' })).toBeDisabled();
});

it.each([
  [null, 'Replied today at 09:35'],
  ['2027-02-10T09:40:00-05:00', 'Done today at 09:40'],
])(
  'labels a reply with replyDoneAt %p as %p',
  async (replyDoneAt, expectedText) => {
    await openMessage({ ...OPEN_REPLY, replyDoneAt });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
