import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

// The server addresses this channel.
const ANDROID_CHANNEL_ID = 'default';

/**
 * A permission is 'granted', 'requestable', 'denied' (only the phone's settings can grant it) or
 * 'unavailable' (this build cannot receive pushes).
 */
export const push = {
  async getPermission() {
    if (isRunningInExpoGo() || !getProjectId()) return 'unavailable';
    return parsePermission(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await createAndroidChannel();
    return parsePermission(await Notifications.requestPermissionsAsync());
  },

  async getToken() {
    await createAndroidChannel();
    const token = await Notifications.getExpoPushTokenAsync({
      projectId: getProjectId(),
    });
    return token.data;
  },

  /**
   * Calls `onTap(deepLink)` for each tapped push, starting with the one that launched the app.
   * `shouldDisplay(deepLink)` decides on a push in the foreground. Returns the unsubscribe function.
   */
  subscribeToPushes({ onTap, shouldDisplay }) {
    function handleResponse(response) {
      // Otherwise the next subscriber, in a later session, would open it again.
      Notifications.clearLastNotificationResponse();
      const deepLink = getDeepLink(response.notification);
      if (deepLink) onTap(deepLink);
    }

    Notifications.setNotificationHandler({
      handleNotification: async notification =>
        buildBehavior(shouldDisplay(getDeepLink(notification))),
    });
    const subscription =
      Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);

    return () => {
      subscription.remove();
      Notifications.setNotificationHandler(null);
    };
  },

  dismissPushes: () => Notifications.dismissAllNotificationsAsync(),

  openSettings: () => Linking.openSettings(),
};

function getProjectId() {
  return Constants.expoConfig.extra?.eas?.projectId;
}

// Android 13 needs a channel before it shows the permission prompt or issues a token.
async function createAndroidChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Notices and messages',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function parsePermission({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

function getDeepLink(notification) {
  return notification.request.content.data?.deepLink;
}

function buildBehavior(isDisplayed) {
  return {
    shouldShowBanner: isDisplayed,
    shouldShowList: isDisplayed,
    shouldPlaySound: isDisplayed,
    shouldSetBadge: false,
  };
}
