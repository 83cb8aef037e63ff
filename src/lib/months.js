import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatDate } from './dates';

/** `month` and the result are `YYYY-MM`. */
export function shiftMonth(month, monthCount) {
  return format(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

export function formatMonthAndYear(month) {
  return formatDate(month, 'MMMM yyyy');
}
