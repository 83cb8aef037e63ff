/** @import { Query } from '../client/requestHooks' */
/** @import { DeskSummary } from '../schema' */
import { useApiQuery } from '../client/requestHooks';
import { DESK_SUMMARY_KEY } from './queryKeys';

/** @returns {Query<DeskSummary>} */
export function useDeskSummary() {
  return useApiQuery({
    queryKey: DESK_SUMMARY_KEY,
    request: { url: '/desk/summary' },
  });
}
