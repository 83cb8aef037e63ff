import {
  formatDateTime,
  formatDayDistance,
  formatPeriodName,
  formatRelativeDay,
  getWallClockTime,
} from '../../../src/lib/dates';

it("prints an instant's wall-clock part, whatever its offset", () => {
  expect(formatDateTime('2027-02-10T23:30:00-11:00')).toBe(
    'Feb 10, 2027, 23:30',
  );
});

it("derives the center's date from its UTC offset", () => {
  expect(getWallClockTime(Date.parse('2027-02-01T04:59:00Z'), -300)).toBe(
    '2027-01-31T23:59',
  );
});

it.each([
  ['2027-02-10', 'Today'],
  ['2027-02-09T23:59:00-05:00', 'Yesterday'],
  ['2027-02-12', 'Fri, Feb 12'],
  ['2026-12-31', 'Dec 31, 2026'],
])('names %s as %s on Feb 10', (date, expected) => {
  expect(formatRelativeDay(date, '2027-02-10')).toBe(expected);
});

it.each([
  ['2027-02-11', 'tomorrow'],
  ['2027-02-15', 'in 5 days'],
  ['2027-02-04', '6 days ago'],
])('describes %s as %s on Feb 10', (date, expected) => {
  expect(formatDayDistance(date, '2027-02-10')).toBe(expected);
});

it.each([
  ['2027-02-01', '2027-02-28', 'February 2027'],
  ['2027-02-03', '2027-02-09', 'Feb 3–9, 2027'],
  ['2026-12-15', '2027-01-14', 'Dec 15, 2026–Jan 14, 2027'],
  ['2027-01-15', '2028-01-31', 'Jan 15, 2027–Jan 31, 2028'],
])('names the period %s to %s as %s', (periodStart, periodEnd, expected) => {
  expect(formatPeriodName({ periodStart, periodEnd })).toBe(expected);
});
