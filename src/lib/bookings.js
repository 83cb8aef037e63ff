import {
  countDaysBetween,
  formatDate,
  formatDayAndTimeRange,
  formatDayDistance,
  formatRemainingTime,
  formatTime,
  formatTimeRange,
  getDatePart,
  shiftDate,
} from './dates';
import { SLOT_DURATION_MS } from './slots';
import { capitalizeText, formatCount, joinDetails } from './text';

const DAYS_PER_WEEK = 7;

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

function formatCountdown(booking, now, today) {
  if (getBookingPhase(booking, now) === 'running') return 'Happening now';
  return getDatePart(booking.start) === today
    ? `In ${formatRemainingTime(booking.start, now)}`
    : capitalizeText(formatDayDistance(booking.start, today));
}

export function describeNextBooking(booking, now, today) {
  // The countdown identifies today and tomorrow.
  const timeText =
    countDaysBetween(today, booking.start) > 1
      ? formatDayAndTimeRange(booking, today)
      : formatTimeRange(booking);
  return {
    countdown: formatCountdown(booking, now, today),
    details: joinDetails(timeText, booking.room.name),
  };
}

export function listTakenDates(seriesPreview) {
  return seriesPreview.occurrences
    .filter(occurrence => occurrence.isTaken)
    .map(occurrence => getDatePart(occurrence.start));
}

export function formatDateList(dates) {
  return dates.map(date => formatDate(date)).join(', ');
}

export function formatDuration(hours) {
  return hours < 1 ? `${hours * 60} minutes` : formatCount(hours, 'hour');
}

/**
 * Returns the first date, in whole weeks from the booking's own, on which its start time is still to come.
 * `centerTime` is `YYYY-MM-DDTHH:mm`.
 */
export function getNextOccurrenceDate(booking, centerTime) {
  const elapsedDayCount = Math.max(
    0,
    countDaysBetween(booking.start, centerTime),
  );
  const weekCount = Math.ceil(elapsedDayCount / DAYS_PER_WEEK);
  const date = shiftDate(booking.start, weekCount * DAYS_PER_WEEK);
  const hasPassed = `${date}T${formatTime(booking.start)}` <= centerTime;
  return hasPassed ? shiftDate(date, DAYS_PER_WEEK) : date;
}

export function formatBlockRange({ start, end }) {
  if (getDatePart(start) === getDatePart(end))
    return formatTimeRange({ start, end });
  return [start, end]
    .map(instant => `${formatDate(instant)}, ${formatTime(instant)}`)
    .join(' to ');
}
