import { useApiQuery } from './requestHooks';

/** @import { Query } from './requestHooks' */
/** @import { UsageResponse } from './schema' */

export const USAGE_KEY = ['usage'];

/** @returns {Query<UsageResponse>} */
export function useUsage(month) {
  return useApiQuery({
    queryKey: [...USAGE_KEY, month],
    request: { url: '/usage', params: { month } },
  });
}
