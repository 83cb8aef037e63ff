import { useEffect } from 'react';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useIsOnline } from '../../stores/connectivityStore';

/** Calls `markRead` with the id of an unread item, as soon as it is visible and the app is online. */
export function useMarkReadOnOpen(item, markRead) {
  const isOnline = useIsOnline();
  const isScreenVisible = useIsScreenVisible();
  const unreadId = item && !item.read ? item.id : null;
  useEffect(() => {
    if (unreadId && isOnline && isScreenVisible) markRead(unreadId);
  }, [isOnline, isScreenVisible, markRead, unreadId]);
}
