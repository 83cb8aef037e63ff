/** @import { Mutation } from '../client/requestHooks' */
/** @import { ChatMessageResponse } from '../schema' */
import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  addUnsentMessage,
  removeUnsentMessage,
  setDraft,
  setRefusalCode,
  useChatOutboxStore,
} from '../../stores/chatOutboxStore';
import { readPersistedQueries } from '../client/queryCache';
import { emitEvent } from '../client/socket';
import { addCachedMessage } from './threadCache';

const SEND_MUTATION_KEY = ['send-message'];

/** Loads the store, and adds the drafts and unsent messages that 1.0.0 kept in the query cache. */
export async function restoreChatOutbox() {
  await useChatOutboxStore.persist.rehydrate();
  for (const { queryKey, state } of await readPersistedQueries()) {
    const [resourceName, recipientId] = queryKey;
    if (resourceName === 'chat-drafts') setDraft(recipientId, state.data);
    if (resourceName === 'chat-outbox')
      state.data.forEach(entry => addUnsentMessage({ ...entry, recipientId }));
  }
}

/**
 * Sending a `clientMessageId` again is a retry: the server stores one message.
 * @returns {Mutation<ChatMessageResponse, { clientMessageId: string, text: string }>}
 */
export function useSendMessage(partnerId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: SEND_MUTATION_KEY,
    mutationFn: entry =>
      emitEvent('message:send', { toId: partnerId, ...entry }),
    onMutate: entry => addUnsentMessage({ ...entry, recipientId: partnerId }),
    onSuccess: message => {
      addCachedMessage(queryClient, partnerId, message);
      removeUnsentMessage(message.clientMessageId);
    },
    onError: ({ code }, { clientMessageId }) => {
      if (code !== 'unreachable') setRefusalCode(clientMessageId, code);
    },
  });
}

/** Returns the messages that are not in `storedMessages` yet, oldest first. `sendStatus` is 'sending' or 'failed'. */
export function useUnsentMessages(partnerId, storedMessages) {
  const allMessages = useChatOutboxStore(state => state.unsentMessages);
  const messages = allMessages.filter(
    ({ recipientId }) => recipientId === partnerId,
  );
  const sendingIds = useMutationState({
    filters: { mutationKey: SEND_MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.state.variables.clientMessageId,
  });
  const isStored = ({ clientMessageId }) =>
    storedMessages.some(stored => stored.clientMessageId === clientMessageId);

  // A message is both stored and in the outbox if its acknowledgement was lost.
  const storedId = messages.find(isStored)?.clientMessageId;
  useEffect(() => {
    if (storedId) removeUnsentMessage(storedId);
  }, [storedId]);

  return messages
    .filter(message => !isStored(message))
    .map(message => ({
      ...message,
      sendStatus: sendingIds.includes(message.clientMessageId)
        ? 'sending'
        : 'failed',
    }));
}
