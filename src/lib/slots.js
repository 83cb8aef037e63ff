// A selection is `{ firstIndex, lastIndex }`, inclusive indexes into a day's slots. One that a tap made
// also has a `stage`: 'awaitingEnd', 'complete', or 'truncated' at the maximum length.
import { formatTime } from './dates';

/**
 * Combines the availability response into one room's day. `now` is a timestamp in milliseconds.
 * The slots of the booking with `movedBookingId` count as free.
 */
export function buildRoomDay(availability, roomId, now, movedBookingId) {
  const roomRanges =
    availability.rooms.find(room => room.roomId === roomId)?.bookedRanges ?? [];
  const ranges = roomRanges.filter(
    range => range.ownBookingId !== movedBookingId,
  );
  const slots = availability.slots.map(slot => ({
    ...slot,
    status: getSlotStatus(slot, ranges, now),
  }));
  const bookedRanges = ranges
    .filter(range => slots.some(slot => isOverlapping(slot, range)))
    .map(range => clipRange(slots, range));
  return { slots, bookedRanges, maxSlotCount: availability.maxSlotCount };
}

/** Limits a range, which can span several days, to the slots that it overlaps. */
function clipRange(slots, range) {
  const indexes = {
    firstIndex: slots.findIndex(slot => isOverlapping(slot, range)),
    lastIndex: slots.findLastIndex(slot => isOverlapping(slot, range)),
  };
  return { ...range, ...indexes, ...getSelectedRange({ slots }, indexes) };
}

function isOverlapping(first, second) {
  return (
    Date.parse(first.start) < Date.parse(second.end) &&
    Date.parse(second.start) < Date.parse(first.end)
  );
}

function getSlotStatus(slot, bookedRanges, now) {
  if (bookedRanges.some(range => isOverlapping(slot, range))) return 'booked';
  return Date.parse(slot.start) <= now ? 'past' : 'free';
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
