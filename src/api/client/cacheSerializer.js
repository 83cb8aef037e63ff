import { partialMatchKey } from '@tanstack/react-query';

// The cache is one AsyncStorage row, and Android cannot read a row above about 2 MB.
const MAX_CACHE_BYTES = 1_000_000;
const MAX_PAGE_COUNT = 2;

// Queries under these keys are kept first, in this order; the others follow, newest first.
const PRIORITY_KEYS = [
  ['home'],
  // Unsent text exists nowhere else.
  ['chat-outbox'],
  ['chat-drafts'],
  ['invoices', 'statement'],
  ['bookings', 'upcoming'],
  ['rooms'],
  ['phone-messages', 'inbox'],
  ['mail-notices', 'inbox'],
  ['directory', 'list'],
  ['availability'],
];

/** Serializes a persisted client, leaving out the pages and queries that exceed the limits. */
export function serializeCache({ clientState, ...metadata }) {
  const encoder = new TextEncoder();
  const queries = [];
  let remainingBytes = MAX_CACHE_BYTES;
  for (const query of clientState.queries.map(trimQuery).sort(compareQueries)) {
    const byteCount = encoder.encode(JSON.stringify(query)).length;
    if (byteCount > remainingBytes) continue;
    remainingBytes -= byteCount;
    queries.push(query);
  }
  return JSON.stringify({ ...metadata, clientState: { queries } });
}

function trimQuery({ state, ...query }) {
  const data =
    query.queryType === 'infinite'
      ? {
          pages: state.data.pages.slice(0, MAX_PAGE_COUNT),
          pageParams: state.data.pageParams.slice(0, MAX_PAGE_COUNT),
        }
      : state.data;
  // A failed refresh is not reported again after a restart.
  return {
    ...query,
    state: { ...state, data, status: 'success', error: null },
  };
}

function compareQueries(first, second) {
  return (
    getPriorityIndex(first) - getPriorityIndex(second) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function getPriorityIndex({ queryKey }) {
  const index = PRIORITY_KEYS.findIndex(key => partialMatchKey(queryKey, key));
  return index === -1 ? PRIORITY_KEYS.length : index;
}
