import { useApiQuery } from './requestHooks';

/** @import { Query } from './requestHooks' */
/** @import { DeskSummary } from './schema' */

export const DESK_SUMMARY_KEY = ['desk-summary'];

/** @returns {Query<DeskSummary>} */
export function useDeskSummary() {
  return useApiQuery({
    queryKey: DESK_SUMMARY_KEY,
    request: { url: '/desk/summary' },
  });
}
