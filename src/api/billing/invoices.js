/** @import { PagedQuery, Query } from '../client/requestHooks' */
/** @import { InvoiceResponse, StatementPage } from '../schema' */
import { useApiQuery, usePagedQuery } from '../client/requestHooks';

export const INVOICES_KEY = ['invoices'];

/** @returns {PagedQuery<StatementPage>} */
export function useStatement() {
  return usePagedQuery({
    queryKey: [...INVOICES_KEY, 'statement'],
    request: { url: '/invoices' },
  });
}

/** @returns {Query<InvoiceResponse>} */
export function useInvoice(invoiceId) {
  return useApiQuery({
    queryKey: [...INVOICES_KEY, invoiceId],
    request: { url: `/invoices/${invoiceId}` },
    enabled: Boolean(invoiceId),
  });
}
