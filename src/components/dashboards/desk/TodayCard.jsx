import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Package from 'lucide-react-native/icons/package';
import Phone from 'lucide-react-native/icons/phone';
import Ticket from 'lucide-react-native/icons/ticket';
import { useCenter } from '../../../api/dashboards/home';
import { useToday } from '../../../hooks/useCenterTime';
import { formatDayDistance, formatTime } from '../../../lib/dates';
import { formatMoney } from '../../../lib/money';
import { formatCount } from '../../../lib/text';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';

export default function TodayCard({ summary }) {
  const navigation = useNavigation();
  const today = useToday();
  const { currency } = useCenter();
  const {
    oldestWaitingMailAt,
    unreadCallCount,
    expectedGuestCount,
    nextBooking,
    overdueInvoiceCount,
  } = summary;
  return (
    <RowGroup>
      <ListRow
        icon={Package}
        tone="warning"
        title={`${formatCount(summary.waitingMailCount, 'mail item')} waiting`}
        subtitle={
          oldestWaitingMailAt
            ? `Oldest arrived ${formatDayDistance(oldestWaitingMailAt, today)}`
            : 'Nothing to hand over'
        }
        onPress={() => navigation.navigate('DeskMailNotices')}
      />
      <ListRow
        icon={Phone}
        tone="info"
        title={`${formatCount(summary.callCount, 'call')} logged`}
        subtitle={
          unreadCallCount > 0
            ? `${unreadCallCount} not read yet`
            : 'None unread'
        }
        onPress={() => navigation.navigate('DeskPhoneMessages')}
      />
      <ListRow
        icon={Ticket}
        title={formatCount(summary.guestCount, 'guest')}
        subtitle={
          expectedGuestCount > 0
            ? `${expectedGuestCount} still to arrive`
            : 'Nobody to check in'
        }
        onPress={() => navigation.navigate('DeskGuests')}
      />
      <ListRow
        icon={CalendarDays}
        tone="success"
        title={formatCount(summary.bookingCount, 'booking')}
        subtitle={
          nextBooking
            ? `Next: ${nextBooking.room.name} at ${formatTime(nextBooking.start)}`
            : 'None still to start'
        }
        onPress={() => navigation.navigate('DeskBookings')}
      />
      <ListRow
        icon={CircleAlert}
        tone={overdueInvoiceCount > 0 ? 'error' : 'neutral'}
        title={formatCount(overdueInvoiceCount, 'overdue invoice')}
        subtitle={`${formatMoney(summary.overdueAmount, currency)} to collect`}
        onPress={() =>
          navigation.navigate('DeskInvoices', { status: 'overdue' })
        }
      />
    </RowGroup>
  );
}
