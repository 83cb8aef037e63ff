// The hooks on which each area's modules build.
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { listOutdatedKeys } from '../changeEvents';
import { NOT_FOUND_ERROR, isNotFound, sendRequest } from './httpClient';

/** @template T @typedef {import('@tanstack/react-query').UseQueryResult<T>} Query */
/** @template T @typedef {import('@tanstack/react-query').UseInfiniteQueryResult<T>} PagedQuery */
/** @template T, V @typedef {import('@tanstack/react-query').UseMutationResult<T, Error, V>} Mutation */

export const ALL_QUERIES_KEY = [];
// The statuses with which a repeated edit or deletion is refused.
const REPEAT_STATUSES = [404, 409];

/** Options of a query that is never reused or persisted, such as a preview or a search. */
export const TRANSIENT_QUERY = {
  staleTime: 0,
  gcTime: 0,
  meta: { isTransient: true },
};

/** Options of a searchable list: the last results stay while typing, and only the full list is persisted. */
export function buildSearchOptions(searchText) {
  return {
    placeholderData: keepPreviousData,
    ...(searchText ? TRANSIENT_QUERY : {}),
  };
}

/**
 * `request` is an axios config; the other options are TanStack Query's. After a 404, `data` is
 * undefined even if the record is still cached.
 */
export function useApiQuery({ request, ...options }) {
  const query = useQuery({
    ...options,
    queryFn: () => sendRequest(request),
    meta: buildMeta(request, options),
  });
  return isNotFound(query.error) ? { ...query, data: undefined } : query;
}

/** For `{ items, nextCursor }` lists. `data` is the first page, with the items of all loaded pages. */
export function usePagedQuery({ request, ...options }) {
  return useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) =>
      sendRequest({
        ...request,
        params: { ...request.params, cursor: pageParam },
      }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    meta: buildMeta(request, options),
  });
}

function buildMeta(request, { meta }) {
  return {
    ...meta,
    url: request.url,
    isDesk: request.url.startsWith('/desk/'),
  };
}

/** Reads one item of a list that has no route for a single record. The response has the list in `fieldName`. */
export function useListItem(listOptions, id, fieldName = 'items') {
  const query = useApiQuery({
    ...listOptions,
    enabled: Boolean(id),
    select: response => response[fieldName].find(item => item.id === id),
  });
  const isMissing = query.isSuccess && !query.data;
  return isMissing
    ? { ...query, isError: true, error: NOT_FOUND_ERROR }
    : query;
}

/** Returns the state of several `queries` as one, for RefreshError and QueryFallback. `data` is the oldest that has loaded. */
export function combineQueries(queries) {
  const loadedQueries = queries.filter(query => query.data !== undefined);
  const [oldestQuery] = loadedQueries.sort(
    (first, second) => first.dataUpdatedAt - second.dataUpdatedAt,
  );
  const error = queries.find(query => query.isError)?.error;
  return {
    data: oldestQuery?.data,
    dataUpdatedAt: oldestQuery?.dataUpdatedAt,
    error,
    isError: Boolean(error),
    isFetching: queries.some(query => query.isFetching),
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap(page => page.items) };
}

/**
 * `buildRequest` maps the mutation's variables to an axios config. The queries that `changeEvent`
 * outdates are refetched, after a failure too, since a conflict means that the cache is outdated.
 */
export function useApiMutation(changeEvent, buildRequest, options) {
  const queryClient = useQueryClient();
  const sendIdempotentRequest = useIdempotentRequest();
  return useMutation({
    mutationFn: variables => sendIdempotentRequest(buildRequest(variables)),
    onSettled: () => invalidateKeys(queryClient, listOutdatedKeys(changeEvent)),
    ...options,
  });
}

/** Refetches the queries under each key. The empty key matches every query. */
export function invalidateKeys(queryClient, queryKeys) {
  queryKeys.forEach(async queryKey => {
    // Invalidation alone would reuse a first fetch that is in flight, which can predate the change.
    await queryClient.cancelQueries({
      queryKey,
      predicate: query => !query.isStatic(),
    });
    queryClient.invalidateQueries({ queryKey });
  });
}

/** Returns the state that a request shares with its retries. */
export function createAttempt() {
  return { key: randomUUID(), mayHaveSucceeded: false };
}

/**
 * Keeps one Idempotency-Key until a request with it is known to have succeeded. The server then
 * refuses a changed retry of a request whose response was lost. Requests of one mutation that can
 * overlap each pass their own `attempt`.
 */
function useIdempotentRequest() {
  const attemptRef = useRef(null);

  return async function sendIdempotentRequest(config) {
    attemptRef.current ??= createAttempt();
    const { attempt = attemptRef.current, ...request } = config;
    const headers = { 'Idempotency-Key': attempt.key, ...request.headers };
    try {
      const body = await sendRequest({ ...request, headers });
      attemptRef.current = null;
      return body;
    } catch (error) {
      if (error.code === 'idempotency_key_reused') attemptRef.current = null;
      else
        error.mayBeRepeat =
          attempt.mayHaveSucceeded && REPEAT_STATUSES.includes(error.status);
      // The server's own 500 is a rollback. A proxy's error or a 503 can follow the commit.
      error.isOutcomeUnknown = error.status === undefined || error.status > 500;
      attempt.mayHaveSucceeded ||= error.isOutcomeUnknown;
      throw error;
    }
  };
}
