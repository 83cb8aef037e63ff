import { useSessionStore } from '../../stores/sessionStore';
import { invalidateKeys } from '../client/requestHooks';
import { HOME_KEY } from '../dashboards/queryKeys';
import { CONVERSATIONS_KEY } from './queryKeys';
import {
  addCachedMessage,
  applyReadMark,
  deleteCachedMessage,
} from './threadCache';

const THREAD_UPDATERS = {
  'message:new': addCachedMessage,
  'message:read': applyReadMark,
  'message:deleted': deleteCachedMessage,
};

/** Applies each chat event to its thread, and refetches the previews and unread counts. */
export function addMessageListeners(socket, queryClient) {
  for (const [eventName, updateThread] of Object.entries(THREAD_UPDATERS)) {
    socket.on(eventName, payload => {
      const { senderId, recipientId } = payload;
      const isRecipient = recipientId === useSessionStore.getState().memberId;
      updateThread(queryClient, isRecipient ? senderId : recipientId, payload);
      invalidateKeys(
        queryClient,
        isRecipient ? [CONVERSATIONS_KEY, HOME_KEY] : [CONVERSATIONS_KEY],
      );
    });
  }
}
