// The API's instants carry the center's UTC offset. These functions read only their wall-clock
// part, so the phone's time zone never matters. A `date` parameter also accepts an instant.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

const DATE_PATTERN = 'yyyy-MM-dd';
const MS_PER_MINUTE = 60_000;
const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

export function getDatePart(instant) {
  return instant.slice(0, 10);
}

export function getMonthPart(date) {
  return date.slice(0, 7);
}

function isSameYear(firstDate, secondDate) {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

function parseDate(date) {
  return parseISO(getDatePart(date));
}

/** Returns the wall-clock time at a UTC offset, as `YYYY-MM-DDTHH:mm`. */
export function getWallClockTime(timestampMs, utcOffsetMinutes) {
  return new Date(timestampMs + utcOffsetMinutes * MS_PER_MINUTE)
    .toISOString()
    .slice(0, 16);
}

export function shiftDate(date, dayCount) {
  return format(addDays(parseDate(date), dayCount), DATE_PATTERN);
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseDate(endDate), parseDate(startDate));
}

export function countHours({ start, end }) {
  return (Date.parse(end) - Date.parse(start)) / (60 * MS_PER_MINUTE);
}

export function getMonthPeriod(date) {
  return {
    periodStart: `${getMonthPart(date)}-01`,
    periodEnd: format(endOfMonth(parseDate(date)), DATE_PATTERN),
  };
}

/** `month` is `YYYY-MM`. */
export function listMonthDates(month) {
  const length = endOfMonth(parseISO(month)).getDate();
  return Array.from({ length }, (_, index) => shiftDate(month, index));
}

/** `pattern` is a date-fns pattern without time fields. `date` can also be a `YYYY-MM` month. */
export function formatDate(date, pattern = 'MMM d') {
  return format(parseDate(date), pattern);
}

export function formatMonthName(date) {
  return formatDate(date, 'MMMM');
}

export function formatTime(instant) {
  return instant.slice(11, 16);
}

export function formatTimeRange({ start, end }) {
  return `${formatTime(start)}–${formatTime(end)}`;
}

/** For a range that follows other text. The word joiner keeps a line from breaking at the dash. */
export function formatInlineTimeRange(range) {
  return formatTimeRange(range).replace('–', '–\u2060');
}

export function formatDateTime(instant) {
  return `${formatDate(instant, 'MMM d, yyyy')}, ${formatTime(instant)}`;
}

export function formatRelativeDay(date, today) {
  const pattern = isSameYear(date, today) ? 'EEE, MMM d' : 'MMM d, yyyy';
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    formatDate(date, pattern)
  );
}

export function formatTimeOrDay(instant, today) {
  return getDatePart(instant) === today
    ? formatTime(instant)
    : formatRelativeDay(instant, today);
}

export function formatDayAndTime(instant, today) {
  return `${formatRelativeDay(instant, today)}, ${formatTime(instant)}`;
}

/** Returns a phrase that completes a sentence: "today", "in 5 days" or "6 days ago". */
export function formatDayDistance(date, today) {
  const dayCount = countDaysBetween(today, date);
  if (dayCount in RELATIVE_DAY_NAMES)
    return RELATIVE_DAY_NAMES[dayCount].toLowerCase();
  return dayCount > 0 ? `in ${dayCount} days` : `${-dayCount} days ago`;
}

/** Returns the time since `instant`: "40 min", "5 h" or "3 days". */
export function formatElapsedTime(instant, nowMs) {
  const minutes = Math.floor((nowMs - Date.parse(instant)) / MS_PER_MINUTE);
  if (minutes < 60) return `${Math.max(minutes, 1)}\u00a0min`;
  const hours = Math.floor(minutes / 60);
  return hours < 48 ? `${hours}\u00a0h` : `${Math.floor(hours / 24)}\u00a0days`;
}

/** Returns the time until a future `instant`, rounded up: "19 min", "2 h" or "1 h 19 min". */
export function formatRemainingTime(instant, nowMs) {
  const totalMinutes = Math.ceil((Date.parse(instant) - nowMs) / MS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

export function formatDayAndTimeRange(range, today) {
  return `${formatRelativeDay(range.start, today)}, ${formatInlineTimeRange(range)}`;
}

/** Omits the year, unless the period has two. */
export function formatPeriodDates({ periodStart, periodEnd }) {
  if (periodStart === periodEnd) return formatDate(periodStart);
  if (!isSameYear(periodStart, periodEnd))
    return `${formatDate(periodStart, 'MMM d, yyyy')}–${formatDate(periodEnd, 'MMM d, yyyy')}`;
  const isOneMonth = getMonthPart(periodStart) === getMonthPart(periodEnd);
  return `${formatDate(periodStart)}–${formatDate(periodEnd, isOneMonth ? 'd' : 'MMM d')}`;
}

/** Names a period by its month if it covers exactly that month, and otherwise by its dates. */
export function formatPeriodName(period) {
  const month = getMonthPeriod(period.periodStart);
  if (
    month.periodStart === period.periodStart &&
    month.periodEnd === period.periodEnd
  ) {
    return formatDate(period.periodStart, 'MMMM yyyy');
  }
  if (!isSameYear(period.periodStart, period.periodEnd))
    return formatPeriodDates(period);
  return `${formatPeriodDates(period)}, ${formatDate(period.periodEnd, 'yyyy')}`;
}

/** `month` and the result are `YYYY-MM`. */
export function shiftMonth(month, monthCount) {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function formatMonthAndYear(month) {
  return formatDate(month, 'MMMM yyyy');
}
