import { useToday } from '../../../hooks/useCenterTime';
import { formatDate } from '../../../lib/dates';

/** Returns a formatter whose output never wraps, and has the year unless it is the current one. */
export function useInvoiceDateFormat() {
  const currentYear = formatDate(useToday(), 'yyyy');
  return date =>
    formatDate(
      date,
      date.startsWith(currentYear) ? 'MMM\u00a0d' : 'MMM\u00a0d,\u00a0yyyy',
    );
}
