import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDeviceServices } from '../contexts/deviceServices';
import { useDeepLinkStore } from '../stores/deepLinkStore';
import { usePushRegistration } from './usePushRegistration';

// A thread on screen shows its new message itself, so the push is not displayed.
const THREAD_LINKS_BY_ROUTE = {
  Chat: ({ memberId }) => `chats/${memberId}`,
  DeskTicket: ({ ticketId }) => `desk/tickets/${ticketId}`,
  Ticket: ({ ticketId }) => `tickets/${ticketId}`,
};

function isThreadOpen({ name, params }, deepLink) {
  return (
    name in THREAD_LINKS_BY_ROUTE &&
    THREAD_LINKS_BY_ROUTE[name](params) === deepLink
  );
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
          !isThreadOpen(navigation.getCurrentRoute(), deepLink),
      }),
    [navigation, push],
  );

  return null;
}
