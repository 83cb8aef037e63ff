import { formatInlineTimeRange, getDatePart } from '../../../lib/dates';
import { formatCount } from '../../../lib/text';
import { buildRecordLink } from '../recordLinks';

export const BOOKING_SENTENCES = {
  booking_cancelled: (event, format) => {
    const { bookingCount, roomName } = event.newValues;
    const bookings =
      bookingCount === 1
        ? `the ${roomName} booking`
        : formatCount(bookingCount, `${roomName} booking`);
    return describeBooking(`cancelled ${bookings} of`, event, format);
  },
  booking_created: (event, format) =>
    describeBooking(`booked ${event.newValues.roomName} for`, event, format),
  booking_ended: (event, format) =>
    describeBooking(
      `ended the ${event.newValues.roomName} booking of`,
      event,
      format,
    ),
  booking_moved: (event, format) =>
    describeBooking(
      `changed the ${event.newValues.roomName} booking of`,
      event,
      format,
    ),
  room_blocked: (event, format) => describeBlock('blocked', event, format),
  room_created: event => describeRoom('added the room', event),
  room_deleted: event => describeRoom('deleted the room', event),
  room_photo_changed: event => describeRoom('changed the photo of', event),
  room_photo_removed: event => describeRoom('removed the photo of', event),
  room_unblocked: (event, format) => describeBlock('unblocked', event, format),
  room_updated: event => describeRoom(getRoomEditText(event), event),
};

function formatRange(range, format) {
  return `${format.date(range.start)}, ${formatInlineTimeRange(range)}`;
}

function buildRoomBoardLink({ start }) {
  return { routeName: 'DeskBookings', params: { date: getDatePart(start) } };
}

function describeBooking(text, event, format) {
  return {
    text,
    name: event.memberName,
    // A changed start is listed among the changes, with its day.
    details: [
      'start' in event.oldValues ? null : formatRange(event.newValues, format),
    ],
    link: buildRoomBoardLink(event.newValues),
  };
}

function describeBlock(text, { newValues }, format) {
  return {
    text,
    name: newValues.roomName,
    details: [formatRange(newValues, format), newValues.reason],
    link: buildRoomBoardLink(newValues),
  };
}

function describeRoom(text, event) {
  return {
    text,
    name: event.newValues.name,
    link: buildRecordLink(event, {
      routeName: 'RoomEditor',
      params: { roomId: event.recordId },
    }),
  };
}

function getRoomEditText({ oldValues, newValues }) {
  if (!('active' in oldValues)) return 'changed the room';
  return newValues.active ? 'allowed bookings of' : 'stopped bookings of';
}
