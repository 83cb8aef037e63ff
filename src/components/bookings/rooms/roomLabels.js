import { formatCount, joinDetails } from '../../../lib/text';

export function formatCapacity(room) {
  return formatCount(room.capacity, 'person', 'people');
}

export function describeRoom(room) {
  return joinDetails(formatCapacity(room), ...room.amenities);
}

/** Returns null for a room whose hours count as they are. */
export function formatMultiplier({ hoursMultiplier }) {
  if (hoursMultiplier === 1) return null;
  return `Uses ${hoursMultiplier === 0 ? 'no' : `${hoursMultiplier}×`} hours`;
}

export function describeMultiplier({ hoursMultiplier }) {
  return hoursMultiplier === 0
    ? "This room doesn't count against the allowance"
    : `Each hour here counts as ${hoursMultiplier}`;
}
