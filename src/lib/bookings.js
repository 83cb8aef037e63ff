import { formatDate, getDatePart } from './dates';

/** Returns 'cancelled', 'finished', 'running' or 'upcoming'. `now` is a timestamp in milliseconds. */
export function getBookingPhase(booking, now) {
  if (booking.status === 'cancelled') return 'cancelled';
  if (hasEnded(booking, now)) return 'finished';
  return Date.parse(booking.start) <= now ? 'running' : 'upcoming';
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
