import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDeviceServices } from '../contexts/deviceServices';
import { usePushRegistration } from './usePushRegistration';

/** Opens the item of a tapped push. Render it after the navigator, which must mount first. */
export default function PushListener() {
  const { push } = useDeviceServices();
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  usePushRegistration();

  const openDeepLink = useEffectEvent(deepLink => linkTo(`/${deepLink}`));
  const isChatOpen = useEffectEvent(deepLink => {
    const { name, params } = navigation.getCurrentRoute();
    return name === 'Chat' && deepLink === `chats/${params.memberId}`;
  });

  useEffect(
    () =>
      push.subscribeToPushes({
        onTap: deepLink => openDeepLink(deepLink),
        shouldDisplay: deepLink => !isChatOpen(deepLink),
      }),
    [push],
  );

  return null;
}
