/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { CreditNoteResponse, DeskInvoicePage, DeskInvoiceResponse, DeskInvoiceTotals, InvoiceHeader, InvoicePreview, InvoicePreviewRequest, InvoiceRequest, InvoiceResponse, PaymentResponse, PaymentResultRequest, VoidInvoiceRequest } from '../schema' */
import { keepPreviousData } from '@tanstack/react-query';
import {
  TRANSIENT_QUERY,
  buildSearchOptions,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { BILLING_PREVIEWS_KEY, INVOICES_KEY } from './queryKeys';

/** @returns {PagedQuery<DeskInvoicePage>} */
export function useDeskInvoices({ status, companyId, memberId, searchText }) {
  const params = { status, companyId, memberId, query: searchText };
  return usePagedQuery({
    queryKey: [...INVOICES_KEY, 'desk', params],
    request: { url: '/desk/invoices', params },
    ...buildSearchOptions(searchText),
  });
}

/** @returns {Query<DeskInvoiceTotals>} */
export function useDeskInvoiceTotals({ searchText, ...filters }) {
  const params = { ...filters, query: searchText };
  return useApiQuery({
    queryKey: [...INVOICES_KEY, 'desk-totals', params],
    request: { url: '/desk/invoices/totals', params },
    ...buildSearchOptions(searchText),
  });
}

/** @returns {Query<DeskInvoiceResponse>} */
export function useDeskInvoice(invoiceId) {
  return useApiQuery({
    queryKey: [...INVOICES_KEY, 'desk', invoiceId],
    request: { url: `/desk/invoices/${invoiceId}` },
  });
}

/** @returns {Mutation<InvoiceHeader, VoidInvoiceRequest>} */
export function useVoidInvoice(invoiceId) {
  return useApiMutation('invoice:changed', data => ({
    method: 'POST',
    url: `/desk/invoices/${invoiceId}/void`,
    data,
  }));
}

/** @returns {Mutation<PaymentResponse, PaymentResultRequest>} */
export function useResolvePayment({ id, invoiceId }) {
  return useApiMutation('invoice:changed', data => ({
    method: 'POST',
    url: `/desk/invoices/${invoiceId}/payments/${id}/resolve`,
    data,
  }));
}

/**
 * @param {InvoicePreviewRequest} data
 * @returns {Query<InvoicePreview>}
 */
export function useInvoicePreview(data) {
  return useApiQuery({
    queryKey: [...BILLING_PREVIEWS_KEY, 'invoice', data],
    request: { method: 'POST', url: '/desk/invoices/preview', data },
    placeholderData: keepPreviousData,
    ...TRANSIENT_QUERY,
  });
}

/** @returns {Mutation<InvoiceResponse | CreditNoteResponse, InvoiceRequest>} */
export function useIssueInvoice() {
  return useApiMutation('invoice:changed', data => ({
    method: 'POST',
    url: '/desk/invoices',
    data,
  }));
}
