/** @import { PagedQuery, Query } from '../client/requestHooks' */
/** @import { DeskAgenda, DeskSearchResults, DeskSummary, DeskTodoPage } from '../schema' */
import {
  buildSearchOptions,
  useApiQuery,
  usePagedQuery,
} from '../client/requestHooks';
import {
  DESK_AGENDA_KEY,
  DESK_SEARCH_KEY,
  DESK_SUMMARY_KEY,
  DESK_TODOS_KEY,
} from './queryKeys';

// No change event announces that a booking has started.
const REFETCH_INTERVAL_MS = 120_000;

/** @returns {Query<DeskSummary>} */
export function useDeskSummary() {
  return useApiQuery({
    queryKey: DESK_SUMMARY_KEY,
    request: { url: '/desk/summary' },
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** @returns {PagedQuery<DeskTodoPage>} */
export function useDeskTodos() {
  return usePagedQuery({
    queryKey: DESK_TODOS_KEY,
    request: { url: '/desk/todos' },
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** @returns {Query<DeskAgenda>} */
export function useDeskAgenda(today) {
  return useApiQuery({
    queryKey: [...DESK_AGENDA_KEY, today],
    request: { url: '/desk/agenda' },
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

/** @returns {Query<DeskSearchResults>} */
export function useDeskSearch(searchText) {
  return useApiQuery({
    queryKey: [...DESK_SEARCH_KEY, searchText],
    request: { url: '/desk/search', params: { query: searchText } },
    ...buildSearchOptions(searchText),
  });
}
