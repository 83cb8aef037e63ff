import { useApiQuery } from './requestHooks';

/** @import { Query } from './requestHooks' */
/** @import { AvailabilityResponse, RoomPage } from './schema' */

const ROOMS_KEY = ['rooms'];
export const AVAILABILITY_KEY = ['availability'];

/** @returns {Query<RoomPage>} */
export function useRooms() {
  return useApiQuery({ queryKey: ROOMS_KEY, request: { url: '/rooms' } });
}

/** @returns {Query<AvailabilityResponse>} */
export function useAvailability(date) {
  return useApiQuery({
    queryKey: [...AVAILABILITY_KEY, date],
    request: { url: '/availability', params: { date } },
  });
}
