import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createQueryClient } from '../../../src/api/client/queryCache';
import { PHOTO_URL, buildMailNotice } from '../../factories/inbox';
import { buildPage } from '../../factories/page';
import {
  mockError,
  mockPendingResponse,
  mockResponse,
} from '../../support/mockApi';

const RECORD_ROUTE = 'GET /mail-notices/{mailNoticeId}';
const notice = buildMailNotice({ photoUrl: PHOTO_URL });
const recordKey = ['mail-notices', notice.id];
const clearDiskCache = jest
  .spyOn(Image, 'clearDiskCache')
  .mockResolvedValue(true);
let queryClient;

function loadList(rows, isEssential = true) {
  return queryClient.prefetchInfiniteQuery({
    queryKey: ['mail-notices', 'inbox'],
    queryFn: () => buildPage(rows),
    initialPageParam: null,
    meta: { isEssential },
  });
}

beforeEach(async () => {
  queryClient = createQueryClient();
  await queryClient.prefetchQuery({
    queryKey: recordKey,
    queryFn: () => notice,
    meta: { url: `/mail-notices/${notice.id}` },
  });
  await queryClient.invalidateQueries();
});

it('does not reload a record that agrees with a newer list', async () => {
  await loadList([notice]);

  expect(queryClient.getQueryState(recordKey)).toMatchObject({
    data: notice,
    fetchStatus: 'idle',
  });
});

it('does not reload a record that a search lacks', async () => {
  await loadList([], false);

  expect(queryClient.isFetching()).toBe(0);
});

it('drops a contradicted record until it has reloaded', async () => {
  const requests = mockPendingResponse(RECORD_ROUTE);

  await loadList([{ ...notice, status: 'collected' }]);

  await waitFor(() => expect(requests).toHaveLength(1));
  expect(queryClient.getQueryData(recordKey)).toBeUndefined();
});

it('keeps a record that is only beyond the loaded pages', async () => {
  mockResponse(RECORD_ROUTE, notice);

  await loadList([]);

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(queryClient.getQueryData(recordKey)).toEqual(notice);
});

it('marks a reassigned record as gone, and erases its photo', async () => {
  mockError(RECORD_ROUTE, 404, 'not_found');

  await loadList([]);

  await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
  expect(queryClient.getQueryState(recordKey).error.status).toBe(404);
});
