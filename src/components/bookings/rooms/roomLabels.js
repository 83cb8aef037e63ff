import { formatCount, joinDetails } from '../../../lib/text';

export function formatCapacity(room) {
  return formatCount(room.capacity, 'person', 'people');
}

export function describeRoom(room) {
  return joinDetails(formatCapacity(room), ...room.amenities);
}
