import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { useSessionStore } from '../../stores/sessionStore';
import { HOME_KEY } from '../dashboards/queryKeys';
import {
  eraseDownloads,
  reconcileRecords,
  removeCachedPhotos,
} from './cacheCleanup';
import { serializeCache } from './cacheSerializer';
import { isForbidden, isNotFound } from './httpClient';
import { invalidateKeys } from './requestHooks';

const STORAGE_KEY = 'portico.queryCache';
// Increment when a cached response changes shape; a cache of another version is discarded.
const CACHE_VERSION = 6;
const MAX_AGE_MS = 14 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 30_000;

export function createQueryClient() {
  const queryCache = new QueryCache({
    onSuccess: (_data, query) => reconcileRecords(queryClient, query),
    onError: (error, query) => {
      if (isNotFound(error)) removeCachedPhotos(query.state.data);
      if (query.queryKey[0] !== HOME_KEY[0])
        reloadMemberIfForbidden(queryClient, error);
    },
  });
  const mutationCache = new MutationCache({
    onError: error => reloadMemberIfForbidden(queryClient, error),
  });
  const queryClient = new QueryClient({
    queryCache,
    mutationCache,
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: MAX_AGE_MS, retry: false },
      // An action fails at once while offline; it is never queued and sent later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}

/** The app omits what the member may not do, so a 403 suggests that their rights have changed. */
function reloadMemberIfForbidden(queryClient, error) {
  if (isForbidden(error)) invalidateKeys(queryClient, [HOME_KEY]);
}

export function createPersistOptions(memberId, fileSharing) {
  const storage = {
    getItem: key => AsyncStorage.getItem(key),
    // Runs for an expired or outdated cache, without which a change of rights cannot be detected.
    removeItem: key => {
      eraseDownloads(fileSharing);
      return AsyncStorage.removeItem(key);
    },
    // Writes are throttled, so one can come due after sign-out.
    setItem: async (key, value) => {
      if (memberId && memberId === useSessionStore.getState().memberId)
        await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({
      storage,
      key: STORAGE_KEY,
      serialize: serializeCache,
    }),
    buster: `${CACHE_VERSION}:${memberId}`,
    maxAge: MAX_AGE_MS,
    dehydrateOptions: { shouldDehydrateQuery },
  };
}

// Unlike the default, keeps a query whose last refresh failed, unless its record is gone.
function shouldDehydrateQuery({ state, meta }) {
  return (
    state.data !== undefined && !isNotFound(state.error) && !meta?.isTransient
  );
}

export function deletePersistedCache() {
  return AsyncStorage.removeItem(STORAGE_KEY);
}

/** Returns the stored queries, whatever their cache version, or none if the cache is unreadable. */
export function readPersistedQueries() {
  return AsyncStorage.getItem(STORAGE_KEY)
    .then(json => JSON.parse(json)?.clientState.queries ?? [])
    .catch(() => []);
}
