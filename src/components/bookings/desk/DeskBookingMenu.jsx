import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import Timer from 'lucide-react-native/icons/timer';
import { canEndEarly, getBookingPhase } from '../../../lib/bookings';
import { useNow } from '../../../stores/clockStore';
import Footnote from '../../ui/Footnote';
import ListRow from '../../ui/ListRow';
import MemberRow from '../../ui/MemberRow';
import RowGroup from '../../ui/RowGroup';
import BookingBadge from '../BookingBadge';
import BookingRow from '../BookingRow';

/** A booking's details, and the actions that its phase allows. */
export default function DeskBookingMenu({
  booking,
  member,
  onMove,
  onExtend,
  onEnd,
  onCancel,
}) {
  const now = useNow();
  const phase = getBookingPhase(booking, now);
  const isUpcoming = phase === 'upcoming';
  const actions = [
    isUpcoming && { title: 'Move', icon: CalendarDays, onPress: onMove },
    (isUpcoming || phase === 'running') && {
      title: 'Extend',
      icon: Clock,
      onPress: onExtend,
    },
    canEndEarly(booking, now) && {
      title: 'End early',
      icon: Timer,
      tone: 'warning',
      onPress: onEnd,
    },
    isUpcoming && {
      title: 'Cancel booking',
      icon: CalendarOff,
      tone: 'error',
      onPress: onCancel,
    },
  ].filter(Boolean);
  return (
    <>
      <RowGroup>
        <MemberRow member={member} />
        <BookingRow
          booking={booking}
          trailing={<BookingBadge phase={phase} />}
        />
      </RowGroup>
      {actions.length > 0 ? (
        <RowGroup>
          {actions.map(action => (
            <ListRow key={action.title} requiresConnection {...action} />
          ))}
        </RowGroup>
      ) : (
        <Footnote>This booking can no longer be changed.</Footnote>
      )}
    </>
  );
}
