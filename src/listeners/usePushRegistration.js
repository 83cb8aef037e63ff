import { useEffect } from 'react';
import { useHome } from '../api/dashboards/home';
import {
  useDevicePushToken,
  useSetPushToken,
} from '../api/notifications/pushTokens';
import { useIsOnline } from '../stores/connectivityStore';

/** Keeps the session's push token, which Home reports, equal to this phone's. */
export function usePushRegistration() {
  const { data: home, dataUpdatedAt } = useHome();
  const deviceToken = useDevicePushToken();
  const isOnline = useIsOnline();
  const { mutate: setPushToken } = useSetPushToken();
  const isOutdated =
    deviceToken !== undefined && deviceToken !== home.pushToken;

  // With `dataUpdatedAt`, each refresh of Home retries a failed request.
  useEffect(() => {
    if (isOutdated && isOnline) setPushToken(deviceToken);
  }, [dataUpdatedAt, deviceToken, isOnline, isOutdated, setPushToken]);
}
