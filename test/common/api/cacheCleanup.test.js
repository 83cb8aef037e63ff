import { Image } from 'expo-image';
import { createQueryClient } from '../../../src/api/client/queryCache';
import { buildPage } from '../../factories/page';

const RECORD_KEY = ['mail-notices', 'notice-1'];
const record = { id: 'notice-1', status: 'waiting', photoUrl: '/photo' };
const clearDiskCache = jest
  .spyOn(Image, 'clearDiskCache')
  .mockResolvedValue(true);
let queryClient;

function loadList(rows) {
  return queryClient.prefetchInfiniteQuery({
    queryKey: ['mail-notices', 'inbox'],
    queryFn: () => buildPage(rows),
    initialPageParam: null,
  });
}

beforeEach(async () => {
  queryClient = createQueryClient();
  queryClient.setQueryData(RECORD_KEY, record);
  await queryClient.invalidateQueries();
});

it('keeps a record that agrees with a newer list', async () => {
  await loadList([{ id: record.id, status: 'waiting' }]);

  expect(queryClient.getQueryData(RECORD_KEY)).toEqual(record);
});

it('removes a record that a newer list contradicts', async () => {
  await loadList([{ id: record.id, status: 'collected' }]);

  expect(queryClient.getQueryData(RECORD_KEY)).toBeUndefined();
});

it('removes a record that has left the list, with its photo', async () => {
  await loadList([]);

  expect(queryClient.getQueryData(RECORD_KEY)).toBeUndefined();
  expect(clearDiskCache).toHaveBeenCalled();
});
