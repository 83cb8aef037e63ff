import { dehydrate, QueryClient } from '@tanstack/react-query';
import { serializeCache } from '../../../src/api/client/cacheSerializer';
import { buildPage } from '../../factories/page';

// 300 kB in UTF-8, so three fit in the cache.
const LARGE_TEXT = '語'.repeat(100_000);

function getStoredQueries(queryClient) {
  const clientState = dehydrate(queryClient, {
    shouldDehydrateQuery: () => true,
  });
  return JSON.parse(serializeCache({ clientState })).clientState.queries;
}

it('keeps the essential and then the newest queries within 1 MB', () => {
  const queryClient = new QueryClient();
  for (const queryKey of [['home'], ['invoices', 'statement']])
    queryClient.setQueryDefaults(queryKey, { meta: { isEssential: true } });
  [
    ['home'],
    ['invoices', 'statement'],
    ['invoices', 'older'],
    ['invoices', 'newer'],
  ].forEach((queryKey, index) =>
    queryClient.setQueryData(queryKey, LARGE_TEXT, { updatedAt: index + 1 }),
  );

  const queries = getStoredQueries(queryClient);

  expect(queries.map(query => query.queryKey)).toEqual([
    ['invoices', 'statement'],
    ['home'],
    ['invoices', 'newer'],
  ]);
});

it('keeps the first two pages of a list', async () => {
  const queryClient = new QueryClient();
  await queryClient.prefetchInfiniteQuery({
    queryKey: ['invoices', 'statement'],
    queryFn: ({ pageParam }) => buildPage([], pageParam + 1),
    initialPageParam: 0,
    getNextPageParam: page => page.nextCursor,
    pages: 5,
  });

  const [query] = getStoredQueries(queryClient);

  expect(query.state.data).toEqual({
    pages: [buildPage([], 1), buildPage([], 2)],
    pageParams: [0, 1],
  });
});

it('keeps the data of a failed refresh without its error', async () => {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['home'], 'cached');
  await queryClient.prefetchQuery({
    queryKey: ['home'],
    queryFn: () => Promise.reject(new Error('Timeout')),
  });

  const [query] = getStoredQueries(queryClient);

  expect(query.state).toMatchObject({
    data: 'cached',
    status: 'success',
    error: null,
  });
});
