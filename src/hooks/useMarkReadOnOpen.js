import { useEffect } from 'react';
import { useIsOnline } from '../stores/connectivityStore';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Calls `markRead` with the id of an unread item, as soon as it is visible and the app is online. */
export function useMarkReadOnOpen(item, markRead) {
  const isOnline = useIsOnline();
  const isScreenVisible = useIsScreenVisible();
  const unreadId = item && !item.read ? item.id : null;
  useEffect(() => {
    if (unreadId && isOnline && isScreenVisible) markRead(unreadId);
  }, [isOnline, isScreenVisible, markRead, unreadId]);
}
