import { formatDate, getDatePart } from './dates';

const SLOT_DURATION_MS = 30 * 60_000;

/** Returns 'cancelled', 'finished', 'running' or 'upcoming'. `now` is a timestamp in milliseconds. */
export function getBookingPhase(booking, now) {
  if (booking.status === 'cancelled') return 'cancelled';
  if (hasEnded(booking, now)) return 'finished';
  return Date.parse(booking.start) <= now ? 'running' : 'upcoming';
}

/** A running booking can end with the current slot, unless that slot is its last. */
export function canEndEarly(booking, now) {
  return (
    getBookingPhase(booking, now) === 'running' &&
    !hasEnded(booking, now + SLOT_DURATION_MS)
  );
}

export function hasEnded(booking, now) {
  return Date.parse(booking.end) <= now;
}

export function listTakenDates(seriesPreview) {
  return seriesPreview.occurrences
    .filter(occurrence => occurrence.isTaken)
    .map(occurrence => getDatePart(occurrence.start));
}

export function formatDateList(dates) {
  return dates.map(date => formatDate(date)).join(', ');
}
