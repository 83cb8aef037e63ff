import { useCenter, useCurrentMember } from '../../api/dashboards/home';
import { formatDate } from '../../lib/dates';

/** Returns two predicates on a date. They differ for staff, who can book on a closed weekday. */
export function useClosedDays() {
  const { closedWeekdays } = useCenter();
  const isStaff = useCurrentMember().role === 'staff';
  const isClosedOn = date =>
    closedWeekdays.includes(formatDate(date, 'EEEE').toLowerCase());
  return { isClosedOn, canBookOn: date => isStaff || !isClosedOn(date) };
}
