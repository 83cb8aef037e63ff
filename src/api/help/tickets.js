// `side` is 'member' or 'desk'. Both have the same routes for a thread.
/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { DeskTicketPage, TicketMarkRequest, TicketMessagePage, TicketMessageRequest, TicketPage, TicketRequest, TicketResponse } from '../schema' */
import { buildUploadRequest } from '../client/files';
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { TICKETS_KEY, TICKET_MESSAGES_KEY } from './queryKeys';

const BASE_URLS = { member: '/tickets', desk: '/desk/tickets' };

/** @returns {PagedQuery<TicketPage>} */
export function useTickets() {
  return usePagedQuery({
    queryKey: [...TICKETS_KEY, 'member'],
    request: { url: BASE_URLS.member },
  });
}

/** @returns {PagedQuery<DeskTicketPage>} */
export function useDeskTickets(status) {
  return usePagedQuery({
    queryKey: [...TICKETS_KEY, 'desk', { status }],
    request: { url: BASE_URLS.desk, params: { status } },
  });
}

/** @returns {Query<TicketResponse>} */
export function useTicket(side, ticketId) {
  return useApiQuery({
    queryKey: [...TICKETS_KEY, side, ticketId],
    request: { url: `${BASE_URLS[side]}/${ticketId}` },
  });
}

/** @returns {PagedQuery<TicketMessagePage>} */
export function useTicketMessages(side, ticketId) {
  return usePagedQuery({
    queryKey: [...TICKET_MESSAGES_KEY, side, ticketId],
    request: { url: `${BASE_URLS[side]}/${ticketId}/messages` },
  });
}

/** @returns {Mutation<TicketResponse, TicketRequest>} */
export function useCreateTicket() {
  return useApiMutation('ticket:changed', data => ({
    method: 'POST',
    url: BASE_URLS.member,
    data,
  }));
}

/** @returns {Mutation<TicketResponse, TicketMessageRequest & { attempt: object }>} */
export function useSendTicketMessage(side, ticketId) {
  return useApiMutation('ticket:changed', ({ attempt, ...data }) => ({
    method: 'POST',
    url: `${BASE_URLS[side]}/${ticketId}/messages`,
    data,
    attempt,
  }));
}

/** @returns {Mutation<TicketResponse, { ticketId: string, photo: object }>} */
export function useAddTicketPhoto() {
  return useApiMutation('ticket:changed', ({ ticketId, photo }) =>
    buildUploadRequest('POST', `${BASE_URLS.member}/${ticketId}/photos`, photo),
  );
}

/** @returns {Mutation<void, TicketMarkRequest['lastSequence']>} */
export function useMarkTicketRead(side, ticketId) {
  return useApiMutation('ticket:changed', lastSequence => ({
    method: 'POST',
    url: `${BASE_URLS[side]}/${ticketId}/read`,
    data: { lastSequence },
  }));
}

/** @returns {Mutation<TicketResponse, TicketMarkRequest['lastSequence']>} */
export function useResolveTicket(ticketId) {
  return useApiMutation('ticket:changed', lastSequence => ({
    method: 'POST',
    url: `${BASE_URLS.desk}/${ticketId}/resolve`,
    data: { lastSequence },
  }));
}

/** @returns {Mutation<TicketResponse, void>} */
export function useReopenTicket(ticketId) {
  return useApiMutation('ticket:changed', () => ({
    method: 'POST',
    url: `${BASE_URLS.desk}/${ticketId}/reopen`,
  }));
}
