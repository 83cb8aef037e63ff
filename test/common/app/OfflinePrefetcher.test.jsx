import { act, waitFor } from '@testing-library/react-native';
import { ROOMS_KEY } from '../../../src/api/bookings/rooms';
import OfflinePrefetcher from '../../../src/listeners/OfflinePrefetcher';
import { buildPage } from '../../factories/page';
import { mockResponse } from '../../support/mockApi';
import { mockMainLists } from '../../support/mockMainLists';
import { renderScreen } from '../../support/renderScreen';

let roomRequests;

/** The cached rooms are invalidated first, as every query is when the socket connects. */
async function prefetchWithCachedRooms(ageMinutes) {
  jest.useFakeTimers();
  const { queryClient } = renderScreen(OfflinePrefetcher);
  queryClient.setQueryData(ROOMS_KEY, buildPage([]), {
    updatedAt: Date.now() - ageMinutes * 60_000,
  });
  await queryClient.invalidateQueries({ queryKey: ROOMS_KEY });
  await act(() => jest.advanceTimersByTimeAsync(5000));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return queryClient;
}

beforeEach(() => {
  mockMainLists();
  roomRequests = mockResponse('GET /rooms', buildPage([]));
});

it.each([
  [59, 0],
  [61, 1],
])(
  'refreshes a list cached %i minutes ago with %i requests',
  async (ageMinutes, expectedRequestCount) => {
    await prefetchWithCachedRooms(ageMinutes);

    expect(roomRequests).toHaveLength(expectedRequestCount);
  },
);

it('refetches a recent list after a change', async () => {
  const queryClient = await prefetchWithCachedRooms(1);

  queryClient.invalidateQueries({ queryKey: ROOMS_KEY });

  await waitFor(() => expect(roomRequests).toHaveLength(1));
});
