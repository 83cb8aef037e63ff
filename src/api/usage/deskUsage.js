/** @import { Mutation, PagedQuery, Query } from '../client/requestHooks' */
/** @import { NextInvoice, PooledUsage, UsageEntryPage, UsageEntryRequest, UsageEntryResponse } from '../schema' */
import {
  useApiMutation,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import { buildUsageQuery } from './usage';

/** @returns {Query<PooledUsage>} */
export function useMemberUsage(memberId, month) {
  const url = `/desk/members/${memberId}/usage`;
  return useApiQuery({
    ...buildUsageQuery(url, { month }),
    enabled: Boolean(memberId),
  });
}

/** @returns {Query<PooledUsage>} */
export function useCompanyUsage(companyId, month) {
  const url = `/desk/companies/${companyId}/usage`;
  return useApiQuery(buildUsageQuery(url, { month }));
}

/** @returns {PagedQuery<UsageEntryPage>} */
export function useCompanyUsageEntries(companyId, month, serviceCode) {
  const url = `/desk/companies/${companyId}/usage/entries`;
  return usePagedQuery(buildUsageQuery(url, { month, serviceCode }));
}

/** @returns {Query<NextInvoice>} */
export function useMemberNextInvoice(memberId, { enabled }) {
  const url = `/desk/members/${memberId}/usage/next-invoice`;
  return useApiQuery({ ...buildUsageQuery(url, {}), enabled });
}

/** @returns {Mutation<UsageEntryResponse, UsageEntryRequest>} */
export function useRecordUsage() {
  return useApiMutation('usage:changed', data => ({
    method: 'POST',
    url: '/desk/usage-entries',
    data,
  }));
}

/** @returns {Mutation<void, string>} */
export function useDeleteUsageEntry() {
  return useApiMutation('usage:changed', entryId => ({
    method: 'DELETE',
    url: `/desk/usage-entries/${entryId}`,
  }));
}
