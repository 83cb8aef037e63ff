// A selection is `{ firstIndex, lastIndex }`, inclusive indexes into a day's slots.

/** Combines the availability response into one room's day. `now` is a timestamp in milliseconds. */
export function buildRoomDay(availability, roomId, now) {
  const ranges =
    availability.rooms.find(room => room.roomId === roomId)?.bookedRanges ?? [];
  const slots = availability.slots.map(slot => ({
    ...slot,
    status: getSlotStatus(slot, ranges, now),
  }));
  const bookedRanges = ranges
    .map(range => ({
      ...range,
      firstIndex: slots.findIndex(slot => isOverlapping(slot, range)),
      lastIndex: slots.findLastIndex(slot => isOverlapping(slot, range)),
    }))
    .filter(range => range.firstIndex >= 0);
  return { slots, bookedRanges, maxSlotCount: availability.maxSlotCount };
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
export function extendSelection(
  { slots, maxSlotCount },
  anchorIndex,
  targetIndex,
) {
  const step = Math.sign(targetIndex - anchorIndex);
  const maxDistance = Math.min(
    Math.abs(targetIndex - anchorIndex),
    maxSlotCount - 1,
  );
  let edgeIndex = anchorIndex;
  while (
    Math.abs(edgeIndex - anchorIndex) < maxDistance &&
    slots[edgeIndex + step]?.status === 'free'
  ) {
    edgeIndex += step;
  }
  return {
    firstIndex: Math.min(anchorIndex, edgeIndex),
    lastIndex: Math.max(anchorIndex, edgeIndex),
  };
}

/**
 * Returns the selection after a tap on a free slot. A tap ends the range that a single selected
 * slot started; where no such range is possible, it starts a new one.
 */
export function applySlotTap(roomDay, selection, index) {
  const singleSlot = { firstIndex: index, lastIndex: index };
  if (!selection || countSlots(selection) > 1) return singleSlot;
  if (selection.firstIndex === index) return null;
  const range = extendSelection(roomDay, selection.firstIndex, index);
  return containsIndex(range, index) ? range : singleSlot;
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

export function isSelectionFree({ slots }, { firstIndex, lastIndex }) {
  return slots
    .slice(firstIndex, lastIndex + 1)
    .every(slot => slot.status === 'free');
}

export function getSelectedRange({ slots }, { firstIndex, lastIndex }) {
  return { start: slots[firstIndex].start, end: slots[lastIndex].end };
}
