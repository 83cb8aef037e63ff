import { CONVERSATIONS_KEY } from '../api/chat';
import { HOME_KEY } from '../api/home';
import { invalidateKeys } from '../api/requestHooks';
import {
  addCachedMessage,
  applyReadMark,
  deleteCachedMessage,
} from '../api/threadCache';
import { useSessionStore } from '../stores/sessionStore';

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
