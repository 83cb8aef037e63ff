import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useBookings } from '../../api/bookings/bookings';
import { useToday } from '../../hooks/useCenterTime';
import { describeNextBooking, hasEnded } from '../../lib/bookings';
import { joinDetails } from '../../lib/text';
import { useNow } from '../../stores/clockStore';
import BookingCountdown from '../bookings/BookingCountdown';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';

export default function NextBookingCard({ nextBooking }) {
  const now = useNow();
  if (nextBooking && hasEnded(nextBooking, now))
    return <FollowingBookingCard now={now} />;
  return <BookingCard booking={nextBooking} />;
}

/** Home's booking can end while it is cached. The cached list has the one after it. */
function FollowingBookingCard({ now }) {
  const bookings = useBookings('upcoming').data?.items;
  return (
    <BookingCard booking={bookings?.find(booking => !hasEnded(booking, now))} />
  );
}

function BookingCard({ booking }) {
  const navigation = useNavigation();
  const today = useToday();
  const now = useNow();

  if (!booking) {
    return (
      <RowGroup>
        <ListRow
          icon={CalendarDays}
          tone="neutral"
          title="No upcoming bookings"
          subtitle="Find a room for your next meeting"
          onPress={() => navigation.navigate('Book')}
        />
      </RowGroup>
    );
  }
  const { countdown, details } = describeNextBooking(booking, now, today);
  return (
    <Card
      aria-label={`Next booking: ${joinDetails(booking.title, countdown, details)}`}
      onPress={() => navigation.navigate('MyBookings')}
    >
      <BookingCountdown
        booking={booking}
        trailing={<Icon icon={ChevronRight} />}
      />
    </Card>
  );
}
