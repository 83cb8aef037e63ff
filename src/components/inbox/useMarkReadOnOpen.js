import { useEffect } from 'react';
import { useIsOnline } from '../../stores/connectivityStore';

/** Calls `markRead` with the id of an unread item, as soon as it is loaded and the app is online. */
export function useMarkReadOnOpen(item, markRead) {
  const isOnline = useIsOnline();
  const unreadId = item && !item.read ? item.id : null;
  useEffect(() => {
    if (unreadId && isOnline) markRead(unreadId);
  }, [isOnline, markRead, unreadId]);
}
