/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { InvoiceCharges, UsageEntryPage, UsageEntryRequest, UsageEntryResponse, UsageResponse } from '../schema' */
import { BILLING_PREVIEW_KEY } from '../billing/deskBillingRuns';
import { INVOICES_KEY } from '../billing/invoices';
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';

// Usage says how much overage is billed, so whatever outdates the invoices outdates it too.
export const USAGE_KEY = [...INVOICES_KEY, 'usage'];

/** Reads the usage of `member` as staff, or without one, the signed-in member's own. */
function buildUsageQuery(member, path, params) {
  const url = member ? `/desk/members/${member.id}${path}` : path;
  return { queryKey: [...USAGE_KEY, url, params], request: { url, params } };
}

/** @returns {Query<UsageResponse>} */
export function useUsage(month, member) {
  return useApiQuery(buildUsageQuery(member, '/usage', { month }));
}

/** @returns {PagedQuery<UsageEntryPage>} */
export function useUsageEntries({ month, serviceCode, member }) {
  return usePagedQuery(
    buildUsageQuery(member, '/usage/entries', { month, serviceCode }),
  );
}

/** @returns {Query<InvoiceCharges>} */
export function useNextInvoice(member) {
  return useApiQuery(buildUsageQuery(member, '/usage/next-invoice', {}));
}

/** @returns {Mutation<UsageEntryResponse, UsageEntryRequest>} */
export function useRecordUsage() {
  return useApiMutation({
    buildRequest: data => ({
      method: 'POST',
      url: '/desk/usage-entries',
      data,
    }),
    invalidatedKeys: [USAGE_KEY, BILLING_PREVIEW_KEY],
  });
}

/** @returns {Mutation<void, string>} */
export function useDeleteUsageEntry() {
  return useApiMutation({
    buildRequest: entryId => ({
      method: 'DELETE',
      url: `/desk/usage-entries/${entryId}`,
    }),
    invalidatedKeys: [USAGE_KEY, BILLING_PREVIEW_KEY],
  });
}
