/** @import { Mutation, PagedQuery } from '../client/requestHooks' */
/** @import { ChatMessagePage, ChatMessageResponse, ConversationPage, ReportRequest, SubmittedReport } from '../schema' */
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  invalidateKeys,
  useApiMutation,
  usePagedQuery,
} from '../client/requestHooks';
import { emitEvent } from '../client/socket';
import { CONVERSATIONS_KEY } from './queryKeys';
import {
  deleteCachedMessage,
  dropOlderPages,
  getThreadKey,
} from './threadCache';

/** @returns {PagedQuery<ConversationPage>} */
export function useConversations() {
  return usePagedQuery({
    queryKey: CONVERSATIONS_KEY,
    request: { url: '/conversations' },
  });
}

/** @returns {PagedQuery<ChatMessagePage>} */
export function useThread(partnerId) {
  const queryClient = useQueryClient();
  useEffect(
    () => () => dropOlderPages(queryClient, getThreadKey(partnerId)),
    [partnerId, queryClient],
  );
  return usePagedQuery({
    queryKey: getThreadKey(partnerId),
    request: { url: `/conversations/${partnerId}/messages` },
    // An event marks the cached thread fresh, even if earlier events were missed.
    refetchOnMount: 'always',
    // The socket keeps an open thread current, and refetches it after a reconnect.
    refetchOnWindowFocus: false,
    refetchOnReconnect: query => query.state.status === 'error',
    // It compares by index, so a new message would give every other one a new identity.
    structuralSharing: false,
  });
}

/** @returns {Mutation<{}, { senderId: string, sequence: number }>} */
export function useMarkMessagesRead() {
  return useMutation({
    mutationFn: readMark => emitEvent('message:read', readMark),
  });
}

/** @returns {Mutation<ChatMessageResponse, string>} */
export function useDeleteMessage() {
  const queryClient = useQueryClient();
  return useApiMutation(
    null,
    messageId => ({ method: 'DELETE', url: `/chat-messages/${messageId}` }),
    {
      onSuccess: message => {
        deleteCachedMessage(queryClient, message.recipientId, message);
        invalidateKeys(queryClient, [CONVERSATIONS_KEY]);
      },
    },
  );
}

/** @returns {Mutation<SubmittedReport, ReportRequest>} */
export function useReportMessage(messageId) {
  return useApiMutation(null, data => ({
    method: 'POST',
    url: `/chat-messages/${messageId}/reports`,
    data,
  }));
}
