/** @import { PagedQuery, Query } from '../client/requestHooks' */
/** @import { CreditNoteResponse, InvoiceResponse, StatementPage } from '../schema' */
import { useApiQuery, usePagedQuery } from '../client/requestHooks';
import { INVOICES_KEY } from './queryKeys';

export const STATEMENT_QUERY = {
  queryKey: [...INVOICES_KEY, 'statement'],
  request: { url: '/invoices' },
  meta: { isEssential: true },
};

/** @returns {PagedQuery<StatementPage>} */
export function useStatement() {
  return usePagedQuery(STATEMENT_QUERY);
}

/** @returns {Query<InvoiceResponse>} */
export function useInvoice(invoiceId) {
  return useApiQuery({
    queryKey: [...INVOICES_KEY, invoiceId],
    request: { url: `/invoices/${invoiceId}` },
    enabled: Boolean(invoiceId),
  });
}

/** @returns {Query<CreditNoteResponse>} */
export function useCreditNote(creditNoteId) {
  return useApiQuery({
    queryKey: [...INVOICES_KEY, 'credit-note', creditNoteId],
    request: { url: `/credit-notes/${creditNoteId}` },
  });
}
