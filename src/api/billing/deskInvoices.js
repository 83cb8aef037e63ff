/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { DeskInvoicePage, DeskInvoiceResponse, InvoiceHeader, ManualPaymentRequest, PaymentResponse, VoidInvoiceRequest } from '../schema' */
import {
  buildSearchOptions,
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { DESK_SUMMARY_KEY } from '../dashboards/deskSummary';
import { HOME_KEY } from '../dashboards/home';
import { INVOICES_KEY } from './invoices';
import { PAYMENTS_KEY } from './payments';

export const INVOICE_AFFECTED_KEYS = [
  INVOICES_KEY,
  PAYMENTS_KEY,
  HOME_KEY,
  DESK_SUMMARY_KEY,
];

/** @returns {PagedQuery<DeskInvoicePage>} */
export function useDeskInvoices({ status, memberId, searchText }) {
  const params = { status, memberId, query: searchText };
  return usePagedQuery({
    queryKey: [...INVOICES_KEY, 'desk', params],
    request: { url: '/desk/invoices', params },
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
  return useApiMutation({
    buildRequest: data => ({
      method: 'POST',
      url: `/desk/invoices/${invoiceId}/void`,
      data,
    }),
    invalidatedKeys: INVOICE_AFFECTED_KEYS,
  });
}

/** @returns {Mutation<PaymentResponse, ManualPaymentRequest>} */
export function useRecordPayment(invoiceId) {
  return useApiMutation({
    buildRequest: data => ({
      method: 'POST',
      url: `/desk/invoices/${invoiceId}/payments`,
      data,
    }),
    invalidatedKeys: INVOICE_AFFECTED_KEYS,
  });
}

/** @returns {Mutation<PaymentResponse, string>} */
export function useReversePayment(invoiceId) {
  return useApiMutation({
    buildRequest: paymentId => ({
      method: 'POST',
      url: `/desk/invoices/${invoiceId}/payments/${paymentId}/reverse`,
    }),
    invalidatedKeys: INVOICE_AFFECTED_KEYS,
  });
}
