/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { RoomPage, RoomRequest, RoomResponse } from '../schema' */
import { buildUploadRequest } from '../client/files';
import {
  useApiMutation,
  useApiQuery,
  useListItem,
} from '../client/requestHooks';
import { ROOMS_KEY } from './queryKeys';

const DESK_ROOMS_QUERY = {
  queryKey: [...ROOMS_KEY, 'desk'],
  request: { url: '/desk/rooms' },
};

/** @returns {Query<RoomPage>} */
export function useDeskRooms() {
  return useApiQuery(DESK_ROOMS_QUERY);
}

/** @returns {Query<RoomResponse>} */
export function useDeskRoom(roomId) {
  return useListItem(DESK_ROOMS_QUERY, roomId);
}

/**
 * Creates a room if `roomId` is undefined.
 * @returns {Mutation<RoomResponse, RoomRequest>}
 */
export function useSaveRoom(roomId) {
  return useApiMutation('room:changed', data =>
    roomId
      ? { method: 'PUT', url: `/desk/rooms/${roomId}`, data }
      : { method: 'POST', url: '/desk/rooms', data },
  );
}

/** Takes `{ roomId, photo }`. A null `photo` removes the stored one. */
export function useSaveRoomPhoto() {
  return useApiMutation('room:changed', ({ roomId, photo }) => {
    const url = `/desk/rooms/${roomId}/photo`;
    return photo
      ? buildUploadRequest('PUT', url, photo)
      : { method: 'DELETE', url };
  });
}

/** @returns {Mutation<void, string>} */
export function useDeleteRoom() {
  return useApiMutation('room:changed', roomId => ({
    method: 'DELETE',
    url: `/desk/rooms/${roomId}`,
  }));
}
