export const BOOKING_MESSAGES = {
  booking_conflict: 'That slot was just taken',
  booking_started:
    "This booking has started, so it can't be moved or cancelled.",
  booking_cancelled: 'This booking has been cancelled.',
  booking_not_running:
    "This booking isn't running, so it can't be ended early.",
  booking_limit_reached:
    'You can have up to 120 hours of upcoming bookings. Cancel one, or ask reception to book for you.',
  booking_series_empty: 'All of those dates are taken. Pick another time.',
  booking_after_end_date: "That's after the membership's last day.",
  booking_in_past: 'That time has passed. Pick a later one.',
  booking_too_far_ahead: 'Rooms can be booked up to 60 days ahead.',
  booking_outside_hours: 'Rooms can be booked from 08:00 to 20:00.',
  booking_duration: 'A booking lasts from 30 minutes to 8 hours.',
  booking_misaligned: 'A booking starts and ends on the hour or half hour.',
  calendar_denied:
    "Portico can't use your calendar. Allow it in your phone's settings.",
  calendar_unavailable: "We couldn't open a calendar app on this device.",
  center_closed:
    'The center is closed on that day. Pick another, or ask reception.',
  room_inactive: "This room can't be booked at the moment.",
  room_has_bookings:
    "This room has upcoming bookings, so it can't be deleted. Turn off Active to stop new ones.",
  room_block_conflict:
    'There is a booking or another block in that time. Cancel or end it above, or pick another time.',
  room_block_order: 'The block must end after it starts.',
};
