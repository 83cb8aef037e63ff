/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { AvailabilityResponse, RoomPage, RoomRequest, RoomResponse } from '../schema' */
import { buildUploadRequest } from '../client/files';
import { useApiMutation, useApiQuery } from '../client/requestHooks';

export const ROOMS_KEY = ['rooms'];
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

/** @returns {Query<RoomPage>} */
export function useDeskRooms() {
  return useApiQuery({
    queryKey: [...ROOMS_KEY, 'desk'],
    request: { url: '/desk/rooms' },
  });
}

function useRoomMutation(buildRequest) {
  return useApiMutation({ buildRequest, invalidatedKeys: [ROOMS_KEY] });
}

/**
 * Creates a room if `roomId` is undefined.
 * @returns {Mutation<RoomResponse, RoomRequest>}
 */
export function useSaveRoom(roomId) {
  return useRoomMutation(data =>
    roomId
      ? { method: 'PUT', url: `/desk/rooms/${roomId}`, data }
      : { method: 'POST', url: '/desk/rooms', data },
  );
}

/** Takes `{ roomId, photo }`. A null `photo` removes the stored one. */
export function useSaveRoomPhoto() {
  return useRoomMutation(({ roomId, photo }) => {
    const url = `/desk/rooms/${roomId}/photo`;
    return photo
      ? buildUploadRequest('PUT', url, photo)
      : { method: 'DELETE', url };
  });
}

/** @returns {Mutation<void, string>} */
export function useDeleteRoom() {
  return useRoomMutation(roomId => ({
    method: 'DELETE',
    url: `/desk/rooms/${roomId}`,
  }));
}
