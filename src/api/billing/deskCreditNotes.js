/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { CreditAmountRequest, CreditLimits, CreditNotePreview, CreditNoteRequest, CreditNoteResponse } from '../schema' */
import { keepPreviousData } from '@tanstack/react-query';
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
} from '../client/requestHooks';
import { BILLING_PREVIEWS_KEY } from './queryKeys';

/** @returns {Query<CreditLimits>} */
export function useCreditLimits(invoiceId) {
  return useApiQuery({
    queryKey: [...BILLING_PREVIEWS_KEY, 'credit-limits', invoiceId],
    request: { url: `/desk/invoices/${invoiceId}/credit-limits` },
    ...TRANSIENT_QUERY,
  });
}

/**
 * @param {CreditAmountRequest} data
 * @returns {Query<CreditNotePreview>}
 */
export function useCreditNotePreview(invoiceId, data, { enabled }) {
  return useApiQuery({
    queryKey: [...BILLING_PREVIEWS_KEY, 'credit-note', invoiceId, data],
    request: {
      method: 'POST',
      url: `/desk/invoices/${invoiceId}/credit-notes/preview`,
      data,
    },
    placeholderData: keepPreviousData,
    enabled,
    ...TRANSIENT_QUERY,
  });
}

/** @returns {Mutation<CreditNoteResponse, CreditNoteRequest>} */
export function useIssueCreditNote(invoiceId) {
  return useApiMutation('invoice:changed', data => ({
    method: 'POST',
    url: `/desk/invoices/${invoiceId}/credit-notes`,
    data,
  }));
}
