// Removes what the cache must no longer show offline.
import { Image } from 'expo-image';

/**
 * Call when `listQuery` has loaded. A resource's lists and records share the first part of their key.
 * Removes each record that the list contradicts, and each outdated one that the list lacks, since it
 * may have been deleted or reassigned. A record on screen is refetched with the list.
 */
export function removeContradictedRecords(queryCache, listQuery) {
  const { pages } = listQuery.state.data ?? {};
  if (!pages) return;
  const rows = pages.flatMap(page => page.items);
  const recordQueries = queryCache.findAll({
    queryKey: listQuery.queryKey.slice(0, 1),
    type: 'inactive',
    predicate: ({ state, meta }) =>
      Boolean(state.data?.id) && meta?.isDesk === listQuery.meta?.isDesk,
  });
  for (const query of recordQueries) {
    const { data: record, isInvalidated } = query.state;
    const row = rows.find(({ id }) => id === record.id);
    if (row ? isContradicted(record, row) : isInvalidated)
      removeQuery(queryCache, query);
  }
}

/** Call when the member is not staff. */
export function removeDeskQueries(queryCache) {
  const queries = queryCache.findAll({
    predicate: query => Boolean(query.meta?.isDesk),
  });
  for (const query of queries) removeQuery(queryCache, query);
}

/** expo-image cannot remove a single photo. */
export function removeCachedPhotos({ photoUrl, scanPageUrls } = {}) {
  if (photoUrl || scanPageUrls?.length > 0) Image.clearDiskCache();
}

function removeQuery(queryCache, query) {
  removeCachedPhotos(query.state.data);
  queryCache.remove(query);
}

function isContradicted(record, row) {
  return Object.keys(row).some(
    name =>
      name in record &&
      JSON.stringify(record[name]) !== JSON.stringify(row[name]),
  );
}
