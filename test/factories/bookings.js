export const TODAY = '2027-02-10';
export const TOMORROW = '2027-02-11';
const REPEAT_DATES = ['2027-02-18', '2027-02-25', '2027-03-04'];

export function buildRange(start, end, date = TOMORROW) {
  return { start: `${date}T${start}:00-05:00`, end: `${date}T${end}:00-05:00` };
}

export function buildRoom(overrides) {
  return {
    version: 1,
    id: 'room-1',
    name: 'Studio',
    capacity: 6,
    amenities: ['Screen'],
    photoUrl: null,
    active: true,
    hoursMultiplier: 1,
    ...overrides,
  };
}

function formatSlotTime(index) {
  return `${String(8 + Math.floor(index / 2)).padStart(2, '0')}:${index % 2 ? '30' : '00'}`;
}

export function buildAvailability(bookedRanges = [], date = TOMORROW) {
  return {
    date,
    lastBookableDate: '2027-04-11',
    maxSlotCount: 16,
    slots: Array.from({ length: 24 }, (_, index) =>
      buildRange(formatSlotTime(index), formatSlotTime(index + 1), date),
    ),
    rooms: [
      {
        roomId: 'room-1',
        bookedRanges: bookedRanges.map(range => ({
          ownBookingId: null,
          ownTitle: null,
          blockReason: null,
          ...range,
        })),
      },
    ],
  };
}

export function buildBooking(overrides) {
  return {
    version: 1,
    id: 'booking-1',
    roomId: 'room-1',
    memberId: 'member-1',
    room: buildRoom(),
    title: 'Planning',
    ...buildRange('10:00', '12:00'),
    status: 'confirmed',
    hours: 2,
    hoursMultiplier: 1,
    seriesId: null,
    ...overrides,
  };
}

export function buildBookingPreview(overrides) {
  return {
    hours: 2,
    month: '2027-02',
    overageHours: 0,
    overageAmount: '0.00',
    repeatDates: REPEAT_DATES,
    ...overrides,
  };
}

export function buildOverage(month) {
  return { month, overageHours: 1, overageAmount: '20.00' };
}

/** Four weeks from tomorrow, with overage in February and in March. */
export function buildSeriesPreview(takenDates) {
  return {
    occurrences: [TOMORROW, ...REPEAT_DATES].map(date => ({
      ...buildRange('10:00', '12:00', date),
      isTaken: takenDates.includes(date),
    })),
    months: [buildOverage('2027-02'), buildOverage('2027-03')],
    overageAmount: '40.00',
  };
}

export function buildFollowingBookings(overrides) {
  return { dates: [TOMORROW, ...REPEAT_DATES], hours: 8, ...overrides };
}

export function buildRoomBoard(items, { date = TOMORROW, ...overrides } = {}) {
  const { slots, lastBookableDate } = buildAvailability([], date);
  return {
    items,
    nextCursor: null,
    slots,
    lastBookableDate,
    rooms: [{ id: 'room-1', name: 'Studio', isBookable: true }],
    ...overrides,
  };
}
