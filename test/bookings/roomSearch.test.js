import { formatTimeRange } from '../../src/lib/dates';
import {
  NO_FILTERS,
  listBlockingFilters,
  searchRooms,
} from '../../src/lib/roomSearch';
import {
  buildAvailability,
  buildRange,
  buildRoom,
} from '../factories/bookings';

function buildSearchData(bookedRanges) {
  return {
    rooms: [buildRoom()],
    availability: buildAvailability(bookedRanges),
    now: 0,
  };
}

const searchData = buildSearchData([
  buildRange('09:00', '12:00'),
  buildRange('15:00', '19:30'),
]);

it.each([
  [{}, ['08:00–09:00', '12:00–15:00', '19:30–20:00']],
  [{ slotCount: 2 }, ['08:00–09:00', '12:00–15:00']],
  [{ startTime: '14:00', slotCount: 2, capacity: 6 }, ['14:00–15:00']],
])('lists the free times for %j', (filters, expectedTimes) => {
  const [{ freeRanges }] = searchRooms(searchData, {
    ...NO_FILTERS,
    ...filters,
  });

  expect(freeRanges.map(formatTimeRange)).toEqual(expectedTimes);
});

it.each([
  { capacity: 7 },
  { slotCount: 7 },
  { startTime: '15:00' },
  { startTime: '14:30', slotCount: 2 },
])('omits the room for %j', filters => {
  expect(searchRooms(searchData, { ...NO_FILTERS, ...filters })).toEqual([]);
});

it('keeps a fully booked room without filters', () => {
  const results = searchRooms(
    buildSearchData([buildRange('08:00', '20:00')]),
    NO_FILTERS,
  );

  expect(results).toEqual([{ room: buildRoom(), freeRanges: [] }]);
});

it('lists each filter whose removal finds a time', () => {
  const filters = { startTime: '14:30', slotCount: 2, capacity: 6 };

  expect(listBlockingFilters(searchData, filters)).toEqual([
    'startTime',
    'slotCount',
  ]);
});
