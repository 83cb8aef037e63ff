/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { InvoicePreview, InvoicePreviewRequest, InvoiceRequest, InvoiceResponse } from '../schema' */
import { keepPreviousData } from '@tanstack/react-query';
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
} from '../client/requestHooks';
import { USAGE_KEY } from '../usage/usage';
import { INVOICES_KEY } from './invoices';

/**
 * @param {InvoicePreviewRequest} data
 * @returns {Query<InvoicePreview>}
 */
export function useInvoicePreview(data) {
  return useApiQuery({
    queryKey: [...USAGE_KEY, 'invoice-preview', data],
    request: { method: 'POST', url: '/desk/invoices/preview', data },
    placeholderData: keepPreviousData,
    ...TRANSIENT_QUERY,
  });
}

/** @returns {Mutation<InvoiceResponse, InvoiceRequest>} */
export function useIssueInvoice() {
  return useApiMutation({
    buildRequest: data => ({ method: 'POST', url: '/desk/invoices', data }),
    invalidatedKeys: [INVOICES_KEY],
  });
}
