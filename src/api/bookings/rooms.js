/** @import { Query } from '../client/requestHooks' */
/** @import { AvailabilityResponse, RoomPage, RoomResponse } from '../schema' */
import { useApiQuery, useListItem } from '../client/requestHooks';
import { AVAILABILITY_KEY, ROOMS_KEY } from './queryKeys';

export const ROOMS_QUERY = {
  queryKey: ROOMS_KEY,
  request: { url: '/rooms' },
  meta: { isEssential: true },
};

export function buildAvailabilityQuery(date) {
  return {
    queryKey: [...AVAILABILITY_KEY, date],
    request: { url: '/availability', params: { date } },
  };
}

/** @returns {Query<RoomPage>} */
export function useRooms() {
  return useApiQuery(ROOMS_QUERY);
}

/** @returns {Query<RoomResponse>} */
export function useRoom(roomId) {
  return useListItem(ROOMS_QUERY, roomId);
}

/** @returns {Query<AvailabilityResponse>} */
export function useAvailability(date) {
  return useApiQuery(buildAvailabilityQuery(date));
}
