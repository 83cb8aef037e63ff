// The three hooks on which each resource module builds.
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createContext, use, useRef } from 'react';
import { sendRequest } from './httpClient';

/** @template T @typedef {import('@tanstack/react-query').UseQueryResult<T>} Query */
/** @template T @typedef {import('@tanstack/react-query').UseInfiniteQueryResult<T>} PagedQuery */
/** @template T, V @typedef {import('@tanstack/react-query').UseMutationResult<T, Error, V>} Mutation */

export const ALL_QUERIES_KEY = [];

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

/** Default options of the queries in a subtree. */
export const QueryOptionsContext = createContext({});

/** `request` is an axios config; the other options are TanStack Query's. */
export function useApiQuery({ request, ...options }) {
  return useQuery({
    ...use(QueryOptionsContext),
    queryFn: () => sendRequest(request),
    ...options,
  });
}

/** For `{ items, nextCursor }` lists. `data` is the first page, with the items of all loaded pages. */
export function usePagedQuery({ request, ...options }) {
  return useInfiniteQuery({
    ...use(QueryOptionsContext),
    queryFn: ({ pageParam }) =>
      sendRequest({
        ...request,
        params: { ...request.params, cursor: pageParam },
      }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: mergePages,
    ...options,
  });
}

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap(page => page.items) };
}

/**
 * `buildRequest` maps the mutation's variables to an axios config. `invalidatedKeys` are refetched
 * after a failure too, since a conflict means that the cache is outdated.
 */
export function useApiMutation({
  buildRequest,
  invalidatedKeys = [],
  ...options
}) {
  const queryClient = useQueryClient();
  const sendIdempotentRequest = useIdempotentRequest();
  return useMutation({
    mutationFn: variables => sendIdempotentRequest(buildRequest(variables)),
    onSettled: () => invalidateKeys(queryClient, invalidatedKeys),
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

/** Reuses an Idempotency-Key only to resend a request whose outcome is unknown. */
function useIdempotentRequest() {
  const unansweredRequest = useRef(null);

  return async function sendIdempotentRequest(request) {
    const signature = JSON.stringify([request.url, request.data]);
    if (unansweredRequest.current?.signature !== signature) {
      unansweredRequest.current = { signature, key: randomUUID() };
    }
    try {
      const headers = {
        ...request.headers,
        'Idempotency-Key': unansweredRequest.current.key,
      };
      const body = await sendRequest({ ...request, headers });
      unansweredRequest.current = null;
      return body;
    } catch (error) {
      if (error.status < 500) unansweredRequest.current = null;
      throw error;
    }
  };
}
