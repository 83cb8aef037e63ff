import { getMonthPeriod, shiftDate } from '../../lib/dates';

function getYearPeriod(date) {
  const year = date.slice(0, 4);
  return { periodStart: `${year}-01-01`, periodEnd: `${year}-12-31` };
}

/** Returns the periods that the export offers, as `{ label, value }` options. */
export function listExportPeriods(today) {
  const month = getMonthPeriod(today);
  const year = getYearPeriod(today);
  return [
    {
      label: 'Last month',
      value: getMonthPeriod(shiftDate(month.periodStart, -1)),
    },
    { label: 'This month', value: month },
    { label: 'This year', value: year },
    {
      label: 'Last year',
      value: getYearPeriod(shiftDate(year.periodStart, -1)),
    },
  ];
}
