import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { formatDate, shiftDate } from '../../lib/dates';
import ScrollContent from '../layout/ScrollContent';
import EmptyState from '../ui/EmptyState';
import { useClosedDays } from './useClosedDays';
import { useLastBookableDate } from './useLastBookableDate';

/** Replaces a screen's content on a closed `date`, and offers the next open one. */
export default function ClosedDayState({ date, onDateChange }) {
  const { isClosedOn } = useClosedDays();
  const lastBookableDate = useLastBookableDate();
  // The server keeps at least one weekday open.
  let openDate = date;
  while (isClosedOn(openDate)) openDate = shiftDate(openDate, 1);
  const action = {
    title: `See ${formatDate(openDate, 'EEEE, MMM d')}`,
    onPress: () => onDateChange(openDate),
  };
  return (
    <ScrollContent>
      <EmptyState
        icon={CalendarOff}
        tone="neutral"
        title={`Closed on ${formatDate(date, 'EEEE')}s`}
        message="If you need a room on this day, ask reception."
        action={openDate > lastBookableDate ? undefined : action}
      />
    </ScrollContent>
  );
}
