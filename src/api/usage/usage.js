/** @import { PagedQuery, Query } from '../client/requestHooks' */
/** @import { InvoiceCharges, UsageEntryPage, UsageResponse } from '../schema' */
import { useApiQuery, usePagedQuery } from '../client/requestHooks';
import { USAGE_KEY } from './queryKeys';

export function buildUsageQuery(url, params) {
  return { queryKey: [...USAGE_KEY, url, params], request: { url, params } };
}

/** @returns {Query<UsageResponse>} */
export function useUsage(month) {
  return useApiQuery(buildUsageQuery('/usage', { month }));
}

/** @returns {PagedQuery<UsageEntryPage>} */
export function useUsageEntries(month, serviceCode) {
  return usePagedQuery(
    buildUsageQuery('/usage/entries', { month, serviceCode }),
  );
}

/** @returns {Query<InvoiceCharges>} */
export function useNextInvoice() {
  return useApiQuery(buildUsageQuery('/usage/next-invoice', {}));
}
