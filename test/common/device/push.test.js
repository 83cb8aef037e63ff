import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { push } from '../../../src/device/push';

jest.mock('expo', () => ({ isRunningInExpoGo: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async ({ projectId }) => ({
    data: `token-of-${projectId}`,
  })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notification = { request: { content: { data: { deepLink: 'guests' } } } };

beforeEach(() => {
  Constants.expoConfig.extra = { eas: { projectId: 'project-1' } };
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads the permission %j as %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  await expect(push.getPermission()).resolves.toBe(expected);
});

it('is unavailable in Expo Go', async () => {
  isRunningInExpoGo.mockReturnValueOnce(true);

  await expect(push.getPermission()).resolves.toBe('unavailable');
});

it('is unavailable without a project id', async () => {
  Constants.expoConfig.extra = undefined;

  await expect(push.getPermission()).resolves.toBe('unavailable');
});

it('has created the Android channel when it asks for permission', async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(
      ([id]) => id,
    );
    return { granted: true };
  });

  await push.requestPermission();

  expect(channelIds).toEqual(Platform.OS === 'android' ? ['default'] : []);
});

it("gets the token of the build's project", async () => {
  await expect(push.getToken()).resolves.toBe('token-of-project-1');
});

it('reports and clears the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification,
  });
  const onTap = jest.fn();

  push.subscribeToPushes({ onTap });

  expect(onTap).toHaveBeenCalledWith('guests');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap while the app is running', () => {
  const onTap = jest.fn();
  push.subscribeToPushes({ onTap });
  const [listener] =
    Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  listener({ notification });

  expect(onTap.mock.calls).toEqual([['guests']]);
});

it.each([true, false])(
  'shows a foreground banner if shouldDisplay is %s',
  async isDisplayed => {
    push.subscribeToPushes({ shouldDisplay: () => isDisplayed });
    const [handler] = Notifications.setNotificationHandler.mock.lastCall;

    const behavior = await handler.handleNotification(notification);

    expect(behavior.shouldShowBanner).toBe(isDisplayed);
  },
);
