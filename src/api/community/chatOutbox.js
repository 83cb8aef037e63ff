// Drafts and unacknowledged messages. They are in the query cache, which is persisted and erased on sign-out.
/** @import { Mutation } from '../client/requestHooks' */
/** @import { ChatMessageResponse } from '../schema' */
import {
  focusManager,
  skipToken,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { emitEvent } from '../client/socket';
import { addCachedMessage } from './threadCache';

const SEND_MUTATION_KEY = ['send-message'];

function getOutboxKey(partnerId) {
  return ['chat-outbox', partnerId];
}

function removeFromOutbox(queryClient, partnerId, clientMessageId) {
  queryClient.setQueryData(getOutboxKey(partnerId), entries =>
    entries?.filter(entry => entry.clientMessageId !== clientMessageId),
  );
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
    onMutate: entry => {
      removeFromOutbox(queryClient, partnerId, entry.clientMessageId);
      queryClient.setQueryData(getOutboxKey(partnerId), (entries = []) => [
        ...entries,
        entry,
      ]);
    },
    onSuccess: message => {
      addCachedMessage(queryClient, partnerId, message);
      removeFromOutbox(queryClient, partnerId, message.clientMessageId);
    },
  });
}

/** Returns a function that discards the unsent message with a `clientMessageId`. */
export function useDiscardMessage(partnerId) {
  const queryClient = useQueryClient();
  return clientMessageId =>
    removeFromOutbox(queryClient, partnerId, clientMessageId);
}

/** Returns the messages that are not in `storedMessages` yet, oldest first. `sendStatus` is 'sending' or 'failed'. */
export function useUnsentMessages(partnerId, storedMessages) {
  const queryClient = useQueryClient();
  const { data: entries = [] } = useQuery({
    queryKey: getOutboxKey(partnerId),
    queryFn: skipToken,
  });
  const sendingIds = useMutationState({
    filters: { mutationKey: SEND_MUTATION_KEY, status: 'pending' },
    select: mutation => mutation.state.variables.clientMessageId,
  });
  const isStored = entry =>
    storedMessages.some(
      message => message.clientMessageId === entry.clientMessageId,
    );
  // A message is both stored and in the outbox if its acknowledgement was lost.
  const storedId = entries.find(isStored)?.clientMessageId;

  useEffect(() => {
    if (storedId) removeFromOutbox(queryClient, partnerId, storedId);
  }, [partnerId, queryClient, storedId]);

  return entries
    .filter(entry => !isStored(entry))
    .map(entry => ({
      ...entry,
      recipientId: partnerId,
      sendStatus: sendingIds.includes(entry.clientMessageId)
        ? 'sending'
        : 'failed',
    }));
}

/** Like useState, for a text that is saved on unmount and when the app enters the background. */
export function useDraft(partnerId) {
  const queryClient = useQueryClient();
  const queryKey = ['chat-drafts', partnerId];
  const [text, setText] = useState(
    () => queryClient.getQueryData(queryKey) ?? '',
  );
  const saveDraft = useEffectEvent(() => {
    queryClient.setQueryData(queryKey, text);
  });
  useEffect(() => {
    const unsubscribe = focusManager.subscribe(() => saveDraft());
    return () => {
      unsubscribe();
      saveDraft();
    };
  }, []);
  return [text, setText];
}
