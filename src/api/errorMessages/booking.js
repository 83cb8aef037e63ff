export const BOOKING_MESSAGES = {
  booking_conflict: 'That slot was just taken',
  booking_started: "This booking has started, so it can't be cancelled.",
  booking_in_past: 'That time has passed. Pick a later one.',
  booking_too_far_ahead: 'Rooms can be booked up to 60 days ahead.',
  booking_outside_hours: 'Rooms can be booked from 08:00 to 20:00.',
  booking_duration: 'A booking lasts from 30 minutes to 8 hours.',
  booking_misaligned: 'A booking starts and ends on the hour or half hour.',
  room_inactive: "This room can't be booked at the moment.",
};
