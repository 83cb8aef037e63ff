import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { listOutdatedKeys } from '../api/changeEvents';
import { ALL_QUERIES_KEY, invalidateKeys } from '../api/client/requestHooks';
import { openSocket } from '../api/client/socket';
import { addMessageListeners } from '../api/community/messageEvents';
import { THREADS_KEY } from '../api/community/queryKeys';
import { dropOlderPages } from '../api/community/threadCache';

/** Holds the session's one socket, and refetches the queries that its events make outdated. */
export default function SocketListener({ token }) {
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();

  useEffect(() => {
    if (isRestoringCache) return undefined;
    const { socket, closeSocket } = openSocket(token);
    function refetchAll() {
      dropOlderPages(queryClient, THREADS_KEY);
      invalidateKeys(queryClient, [ALL_QUERIES_KEY]);
    }
    // The server never replays missed events, so every connection starts with a refetch.
    socket.on('connect', refetchAll);
    // A network that blocks WebSockets still gets the refetch at start-up.
    socket.once('connect_error', refetchAll);
    socket.onAny((eventName, payload) =>
      invalidateKeys(queryClient, listOutdatedKeys(eventName, payload)),
    );
    addMessageListeners(socket, queryClient);
    return closeSocket;
  }, [isRestoringCache, queryClient, token]);

  return null;
}
