import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { hasEnded } from '../../lib/bookings';
import { useNow } from '../../stores/clockStore';
import QueryList from '../layout/QueryList';
import Screen from '../layout/Screen';
import EmptyState from '../ui/EmptyState';
import PeriodControl from '../ui/PeriodControl';

/** A screen with one member's upcoming or past bookings. The other props are QueryList's. */
export default function BookingPeriodList({
  period,
  onPeriodChange,
  emptyMessage,
  emptyAction,
  footer,
  query,
  ...listProps
}) {
  const now = useNow();
  // A booking can end while its list is cached.
  const bookings = query.data?.items.filter(
    booking => period === 'past' || !hasEnded(booking, now),
  );
  return (
    <Screen
      header={<PeriodControl value={period} onChange={onPeriodChange} />}
      footer={footer}
    >
      <QueryList
        key={period}
        query={query}
        itemNames={['booking']}
        items={bookings}
        emptyState={
          <EmptyState
            icon={CalendarDays}
            title={`No ${period} bookings`}
            message={emptyMessage}
            action={emptyAction}
          />
        }
        {...listProps}
      />
    </Screen>
  );
}
