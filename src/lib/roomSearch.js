// The filters are `{ startTime, slotCount, capacity }`, each null when it is off. `startTime` is `HH:mm`.
import { formatTime } from './dates';
import {
  buildRoomDay,
  containsIndex,
  countSlots,
  getSelectedRange,
  listFreeSelections,
} from './slots';

export const NO_FILTERS = { startTime: null, slotCount: null, capacity: null };

/**
 * Returns `{ room, freeRanges }` for each room that matches. A free range has an `initialRange`, which
 * the grid selects. Without `availability`, `freeRanges` is undefined and only the capacity filters.
 */
export function searchRooms({ rooms, availability, now }, filters) {
  const filtersByTime =
    filters.startTime !== null || filters.slotCount !== null;
  return rooms
    .filter(room => room.capacity >= (filters.capacity ?? 0))
    .map(room => ({
      room,
      freeRanges:
        availability &&
        listFreeRanges(buildRoomDay(availability, room.id, now), filters),
    }))
    .filter(({ freeRanges }) => !filtersByTime || freeRanges?.length !== 0);
}

function listFreeRanges(roomDay, { startTime, slotCount }) {
  const minSlotCount = slotCount ?? 1;
  const selections = startTime
    ? listFreeSelectionsFrom(roomDay, startTime)
    : listFreeSelections(roomDay);
  return selections
    .filter(selection => countSlots(selection) >= minSlotCount)
    .map(({ firstIndex, lastIndex }) => ({
      ...getSelectedRange(roomDay, { firstIndex, lastIndex }),
      initialRange: getSelectedRange(roomDay, {
        firstIndex,
        lastIndex: firstIndex + minSlotCount - 1,
      }),
    }));
}

function listFreeSelectionsFrom(roomDay, startTime) {
  const firstIndex = roomDay.slots.findIndex(
    slot => formatTime(slot.start) === startTime,
  );
  return listFreeSelections(roomDay)
    .filter(selection => containsIndex(selection, firstIndex))
    .map(selection => ({ ...selection, firstIndex }));
}

/** Returns the name of each filter without which a room has a free time. */
export function listBlockingFilters(searchData, filters) {
  return Object.keys(filters).filter(name =>
    searchRooms(searchData, { ...filters, [name]: null }).some(
      ({ freeRanges }) => freeRanges?.length > 0,
    ),
  );
}
