/** @import { PagedQuery, Query } from '../client/requestHooks' */
/** @import { NextInvoice, PooledUsage, UsageEntryPage } from '../schema' */
import { useApiQuery, usePagedQuery } from '../client/requestHooks';
import { useCurrentMember } from '../dashboards/home';
import { USAGE_KEY } from './queryKeys';

export function buildUsageQuery(url, params) {
  return { queryKey: [...USAGE_KEY, url, params], request: { url, params } };
}

/** @returns {Query<PooledUsage>} */
export function useUsage(month) {
  return useApiQuery(buildUsageQuery('/usage', { month }));
}

/** @returns {PagedQuery<UsageEntryPage>} */
export function useUsageEntries(month, serviceCode) {
  return usePagedQuery(
    buildUsageQuery('/usage/entries', { month, serviceCode }),
  );
}

/**
 * Only for a billing contact.
 * @returns {Query<NextInvoice>}
 */
export function useNextInvoice() {
  return useApiQuery({
    ...buildUsageQuery('/usage/next-invoice', {}),
    enabled: useCurrentMember().isBillingContact,
  });
}
