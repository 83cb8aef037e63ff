import { useEffect } from 'react';
import { useIsOnline } from '../../stores/connectivityStore';

/** Calls `markRead` with the id of an unread notice, as soon as it is loaded and the app is online. */
export function useMarkReadOnOpen(notice, markRead) {
  const isOnline = useIsOnline();
  const unreadId = notice && !notice.read ? notice.id : null;
  useEffect(() => {
    if (unreadId && isOnline) markRead(unreadId);
  }, [isOnline, markRead, unreadId]);
}
