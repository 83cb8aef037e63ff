import { formatTime } from '../../src/lib/dates';
import {
  applyRowTap,
  buildRoomDay,
  extendSelection,
  findFreeSelection,
  getFirstVisibleIndex,
  listLaterEnds,
} from '../../src/lib/slots';
import { buildAvailability, buildRange } from '../factories/bookings';

const freeDay = buildRoomDay(buildAvailability(), 'room-1', 0);
// Slots 4 and 5 are booked.
const bookedDay = buildRoomDay(
  buildAvailability([buildRange('10:00', '11:00')]),
  'room-1',
  0,
);
const startSelection = { firstIndex: 1, lastIndex: 1, stage: 'awaitingEnd' };

it('marks a slot as past from its start', () => {
  const { slots } = buildRoomDay(
    buildAvailability(),
    'room-1',
    Date.parse('2027-02-11T08:30:00-05:00'),
  );

  expect(slots.slice(0, 3).map(slot => slot.status)).toEqual([
    'past',
    'past',
    'free',
  ]);
});

it('stops a selection at a booked slot', () => {
  expect(extendSelection(bookedDay, 1, 9)).toEqual({
    firstIndex: 1,
    lastIndex: 3,
  });
});

it('stops a selection at eight hours', () => {
  expect(extendSelection(freeDay, 0, 23)).toEqual({
    firstIndex: 0,
    lastIndex: 15,
  });
});

it('stops an upward selection at the first slot', () => {
  expect(extendSelection(freeDay, 2, -3)).toEqual({
    firstIndex: 0,
    lastIndex: 2,
  });
});

it.each([
  ['beyond a booked slot', 9],
  ['before the start', 0],
])('starts a new selection on a tap %s', (_, index) => {
  expect(applyRowTap(bookedDay, startSelection, index)).toEqual({
    firstIndex: index,
    lastIndex: index,
    stage: 'awaitingEnd',
  });
});

it('clears a single slot on a second tap', () => {
  expect(applyRowTap(freeDay, startSelection, 1)).toBeNull();
});

it('drops a selection once one of its slots is booked', () => {
  expect(findFreeSelection(bookedDay, buildRange('09:00', '10:30'))).toBeNull();
});

it.each([
  ['08:00', '15:00', ['15:30', '16:00']],
  ['18:00', '19:30', ['20:00']],
  ['19:00', '20:00', []],
])(
  'extends %s-%s within eight hours and closing time',
  (start, end, expectedTimes) => {
    expect(
      listLaterEnds(freeDay, buildRange(start, end)).map(formatTime),
    ).toEqual(expectedTimes);
  },
);

it('opens the grid one slot above the first free slot', () => {
  const roomDay = buildRoomDay(
    buildAvailability([buildRange('08:00', '11:00')]),
    'room-1',
    0,
  );

  expect(getFirstVisibleIndex(roomDay, null)).toBe(5);
});
