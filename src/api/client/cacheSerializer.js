// The cache is one AsyncStorage row, and Android cannot read a row above about 2 MB.
const MAX_CACHE_BYTES = 1_000_000;
const MAX_PAGE_COUNT = 2;

/** Serializes as much of a persisted client as fits: the `isEssential` queries, then the newest. */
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
    getPriority(second) - getPriority(first) ||
    second.state.dataUpdatedAt - first.state.dataUpdatedAt
  );
}

function getPriority({ meta }) {
  return meta?.isEssential ? 1 : 0;
}
