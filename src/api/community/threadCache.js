// Applies chat events to a cached thread, so that they need no refetch. Pages and items are newest first.
import { THREADS_KEY } from './queryKeys';

export function getThreadKey(partnerId) {
  return [...THREADS_KEY, partnerId];
}

/** `updatePage` must be idempotent. */
async function updateThread(queryClient, partnerId, updatePage) {
  const queryKey = getThreadKey(partnerId);
  const applyUpdate = () =>
    queryClient.setQueryData(
      queryKey,
      thread => thread && { ...thread, pages: thread.pages.map(updatePage) },
    );
  applyUpdate();
  if (!queryClient.isFetching({ queryKey })) return;
  // The fetch in flight will overwrite the pages, so join it and apply the update again.
  await queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
  applyUpdate();
}

function updateMessages(queryClient, partnerId, isAffected, changes) {
  updateThread(queryClient, partnerId, page => ({
    ...page,
    items: page.items.map(message =>
      isAffected(message) ? { ...message, ...changes } : message,
    ),
  }));
}

export function addCachedMessage(queryClient, partnerId, message) {
  updateThread(queryClient, partnerId, (page, pageIndex) => {
    const belongsInPage =
      pageIndex === 0 &&
      (!page.nextCursor || message.sequence > page.items.at(-1).sequence);
    if (!belongsInPage || page.items.some(({ id }) => id === message.id))
      return page;
    const items = [message, ...page.items].sort(
      (left, right) => right.sequence - left.sequence,
    );
    return { ...page, items };
  });
}

export function deleteCachedMessage(queryClient, partnerId, { id }) {
  updateMessages(queryClient, partnerId, message => message.id === id, {
    text: null,
  });
}

export function applyReadMark(queryClient, partnerId, { senderId, sequence }) {
  const isNewlyRead = message =>
    !message.read &&
    message.senderId === senderId &&
    message.sequence <= sequence;
  updateMessages(queryClient, partnerId, isNewlyRead, { read: true });
}

/** Keeps the newest page of each thread under `queryKey`, so that its refetch is one request. */
export function dropOlderPages(queryClient, queryKey) {
  queryClient.setQueriesData(
    { queryKey, predicate: ({ state }) => state.data?.pages.length > 1 },
    ({ pages, pageParams }) => ({
      pages: pages.slice(0, 1),
      pageParams: pageParams.slice(0, 1),
    }),
  );
}
