// Keeps the cache from showing offline what is outdated, or what the user may no longer read.
import { Image } from 'expo-image';
import { isNotFound, sendRequest } from './httpClient';

/**
 * Call when `listQuery` has loaded. A resource's lists and records share the first part of their key.
 * Reloads each record that is not on screen, if the list contradicts it, or if it is outdated and
 * missing from a main list, since it may have been deleted or reassigned.
 */
export function reconcileRecords(queryClient, listQuery) {
  const { pages } = listQuery.state.data ?? {};
  if (!pages) return;
  const rows = pages.flatMap(page => page.items);
  const { isEssential, isDesk } = listQuery.meta ?? {};
  const queryCache = queryClient.getQueryCache();
  const recordQueries = queryCache.findAll({
    queryKey: listQuery.queryKey.slice(0, 1),
    type: 'inactive',
    predicate: ({ state, meta }) =>
      Boolean(state.data?.id) &&
      !isNotFound(state.error) &&
      meta?.isDesk === isDesk,
  });
  for (const query of recordQueries) {
    const { queryKey, meta, state } = query;
    const row = rows.find(({ id }) => id === state.data.id);
    const isContradicted = Boolean(row) && hasDifferentField(state.data, row);
    if (isContradicted) queryCache.remove(query);
    if (isContradicted || (!row && isEssential && state.isInvalidated))
      queryClient.prefetchQuery({
        queryKey,
        meta,
        queryFn: () => sendRequest({ url: meta.url }),
      });
  }
}

/**
 * Call when the member's rights have changed. Only their own main lists stay, because staff also
 * read records outside /desk, such as a credit note. The queries on screen reload, which a static one cannot.
 */
export function eraseDeskData(queryClient, fileSharing) {
  queryClient.resetQueries({
    predicate: query =>
      query.meta?.isDesk || !(query.meta?.isEssential || query.isStatic()),
  });
  eraseDownloads(fileSharing);
}

export function eraseDownloads(fileSharing) {
  fileSharing.deleteSavedFiles();
  Image.clearDiskCache();
}

/** Call for a record that is gone. expo-image cannot remove a single photo. */
export function removeCachedPhotos({ photoUrl, scanPageUrls } = {}) {
  if (photoUrl || scanPageUrls?.length > 0) Image.clearDiskCache();
}

function hasDifferentField(record, row) {
  return Object.keys(row).some(
    name =>
      name in record &&
      JSON.stringify(record[name]) !== JSON.stringify(row[name]),
  );
}
