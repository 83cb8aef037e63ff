import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDeviceServices } from '../contexts/deviceServices';
import { useDeepLinkStore } from '../stores/deepLinkStore';
import { usePushRegistration } from './usePushRegistration';

function isChatOpen({ name, params }, deepLink) {
  return name === 'Chat' && deepLink === `chats/${params.memberId}`;
}

/** Registers this phone for pushes, and opens the item of a tapped one. */
export default function PushListener() {
  const { push } = useDeviceServices();
  const navigation = useNavigation();
  usePushRegistration();

  useEffect(
    () =>
      push.subscribeToPushes({
        onTap: deepLink =>
          useDeepLinkStore.setState({ pendingPath: `/${deepLink}` }),
        shouldDisplay: deepLink =>
          !isChatOpen(navigation.getCurrentRoute(), deepLink),
      }),
    [navigation, push],
  );

  return null;
}
