// A selection is `{ firstIndex, lastIndex }`, inclusive indexes into a day's slots. One that a tap made
// also has a `stage`: 'awaitingEnd', 'complete', or 'truncated' at the maximum length.
import { formatTime } from './dates';

export const SLOT_DURATION_MS = 30 * 60_000;
export const SLOTS_PER_HOUR = 2;

/** Combines the availability response into one room's day. The slots of `movedBooking` count as free. */
export function buildRoomDay(availability, roomId, now, movedBooking) {
  const roomRanges =
    availability.rooms.find(room => room.roomId === roomId)?.bookedRanges ?? [];
  const ranges = roomRanges.filter(
    range =>
      roomId !== movedBooking?.roomId || range.start !== movedBooking.start,
  );
  return {
    ...applyBookedRanges(availability.slots, ranges, now),
    maxSlotCount: availability.maxSlotCount,
  };
}

/**
 * Returns the `slots` with their status, and the `bookedRanges` limited to those slots, since a range
 * can span several days. `now` is a timestamp in milliseconds.
 */
export function applyBookedRanges(daySlots, ranges, now) {
  const bookedRanges = ranges
    .map(range => ({ ...range, ...selectOverlappedSlots(daySlots, range) }))
    .filter(range => countSlots(range) > 0)
    .map(range => ({
      ...range,
      ...getSelectedRange({ slots: daySlots }, range),
    }));
  const slots = daySlots.map((slot, index) => ({
    ...slot,
    status: getSlotStatus(slot, index, bookedRanges, now),
  }));
  return { slots, bookedRanges };
}

/** Returns the time from the first slot's start to `timestamp`, as a fractional number of slots. */
export function getSlotOffset(slots, timestamp) {
  return (timestamp - Date.parse(slots[0].start)) / SLOT_DURATION_MS;
}

function selectOverlappedSlots(slots, { start, end }) {
  const startOffset = getSlotOffset(slots, Date.parse(start));
  const endOffset = getSlotOffset(slots, Date.parse(end));
  return {
    firstIndex: Math.max(0, Math.floor(startOffset)),
    lastIndex: Math.min(slots.length, Math.ceil(endOffset)) - 1,
  };
}

function getSlotStatus(slot, index, bookedRanges, now) {
  if (bookedRanges.some(range => containsIndex(range, index))) return 'booked';
  return Date.parse(slot.start) <= now ? 'past' : 'free';
}

/** Returns one selection for each run of consecutive free slots. */
export function listFreeSelections({ slots }) {
  const selections = [];
  for (const [index, slot] of slots.entries()) {
    if (slot.status !== 'free') continue;
    const previous = selections.at(-1);
    if (previous?.lastIndex === index - 1) previous.lastIndex = index;
    else selections.push({ firstIndex: index, lastIndex: index });
  }
  return selections;
}

/** Selects from `anchorIndex` toward `targetIndex`, stopping at an unavailable slot or the maximum length. */
export function extendSelection(roomDay, anchorIndex, targetIndex) {
  const step = Math.sign(targetIndex - anchorIndex);
  const maxDistance = Math.min(
    Math.abs(targetIndex - anchorIndex),
    roomDay.maxSlotCount - 1,
  );
  let edgeIndex = anchorIndex;
  while (
    Math.abs(edgeIndex - anchorIndex) < maxDistance &&
    isSlotFree(roomDay, edgeIndex + step)
  ) {
    edgeIndex += step;
  }
  return {
    firstIndex: Math.min(anchorIndex, edgeIndex),
    lastIndex: Math.max(anchorIndex, edgeIndex),
  };
}

/**
 * Returns the selection after a tap on the row at `index`. A row stands for the time at which its slot
 * starts, so the slot of an end row is not selected. The row after the last slot is closing time.
 */
export function applyRowTap(roomDay, selection, index) {
  const newStart = {
    firstIndex: index,
    lastIndex: index,
    stage: 'awaitingEnd',
  };
  if (selection?.stage !== 'awaitingEnd' || index < selection.firstIndex)
    return newStart;
  if (index === selection.firstIndex) return null;
  const range = extendSelection(roomDay, selection.firstIndex, index - 1);
  if (range.lastIndex === index - 1) return { ...range, stage: 'complete' };
  return countSlots(range) === roomDay.maxSlotCount
    ? { ...range, stage: 'truncated' }
    : newStart;
}

export function isEndRow(roomDay, selection, index) {
  return applyRowTap(roomDay, selection, index)?.stage === 'complete';
}

export function countSlots({ firstIndex, lastIndex }) {
  return lastIndex - firstIndex + 1;
}

export function containsIndex(selection, index) {
  return (
    selection !== null &&
    selection.firstIndex <= index &&
    index <= selection.lastIndex
  );
}

export function isSameSelection(selection, otherSelection) {
  return (
    selection.firstIndex === otherSelection?.firstIndex &&
    selection.lastIndex === otherSelection.lastIndex
  );
}

export function isSlotFree({ slots }, index) {
  return slots[index]?.status === 'free';
}

function findSelection({ slots }, { start, end }) {
  return {
    firstIndex: slots.findIndex(
      slot => formatTime(slot.start) === formatTime(start),
    ),
    lastIndex: slots.findIndex(
      slot => formatTime(slot.end) === formatTime(end),
    ),
  };
}

/** Selects the wall-clock times of `range`, on any date. Returns null unless all of those slots are free. */
export function findFreeSelection(roomDay, range) {
  const selection = findSelection(roomDay, range);
  const { firstIndex, lastIndex } = selection;
  const isFree =
    isSlotFree(roomDay, firstIndex) &&
    isSameSelection(selection, extendSelection(roomDay, firstIndex, lastIndex));
  return isFree ? selection : null;
}

/** Lists the instants to which `booking` can be extended. */
export function listLaterEnds(roomDay, booking) {
  const selection = findSelection(roomDay, booking);
  const { lastIndex } = extendSelection(
    roomDay,
    selection.lastIndex,
    selection.firstIndex + roomDay.maxSlotCount - 1,
  );
  return roomDay.slots
    .slice(selection.lastIndex + 1, lastIndex + 1)
    .map(slot => slot.end);
}

/** The grid opens one slot above the selection, or else above the first free slot. */
export function getFirstVisibleIndex({ slots }, selection) {
  const index =
    selection?.firstIndex ?? slots.findIndex(slot => slot.status === 'free');
  return Math.max(0, index - 1);
}

export function getSelectedRange({ slots }, { firstIndex, lastIndex }) {
  return { start: slots[firstIndex].start, end: slots[lastIndex].end };
}
