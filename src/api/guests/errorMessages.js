export const GUEST_MESSAGES = {
  guest_time_passed: 'That time has already passed',
  guest_too_far_ahead: 'Choose a day within the next year',
  guest_after_end_date: "That's after your membership's last day.",
  guest_limit_reached: 'You can announce up to 50 guests for one day.',
  check_in_not_today: 'A check-in can only be undone on the same day.',
  guest_arrived: 'This guest has already checked in.',
  guest_not_expected: 'This guest is no longer expected today.',
};
