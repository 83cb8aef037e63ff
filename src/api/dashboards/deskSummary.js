/** @import { Query } from '../client/requestHooks' */
/** @import { DeskSummary } from '../schema' */
import { useApiQuery } from '../client/requestHooks';

export const DESK_SUMMARY_KEY = ['desk-summary'];

/** @returns {Query<DeskSummary>} */
export function useDeskSummary() {
  return useApiQuery({
    queryKey: DESK_SUMMARY_KEY,
    request: { url: '/desk/summary' },
  });
}
