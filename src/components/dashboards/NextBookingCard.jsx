import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useBookings } from '../../api/bookings/bookings';
import { useToday } from '../../hooks/useCenterTime';
import { getBookingPhase, hasEnded } from '../../lib/bookings';
import {
  countDaysBetween,
  formatDayAndTimeRange,
  formatDayDistance,
  formatRemainingTime,
  formatTimeRange,
  getDatePart,
} from '../../lib/dates';
import { capitalizeText, joinDetails } from '../../lib/text';
import { useNow } from '../../stores/clockStore';
import RoomPhoto from '../bookings/rooms/RoomPhoto';
import Caption from '../ui/Caption';
import Card from '../ui/Card';
import Column from '../ui/Column';
import Icon from '../ui/Icon';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import Text from '../ui/Text';

function formatCountdown(booking, now, today) {
  if (getBookingPhase(booking, now) === 'running') return 'Happening now';
  return getDatePart(booking.start) === today
    ? `In ${formatRemainingTime(booking.start, now)}`
    : capitalizeText(formatDayDistance(booking.start, today));
}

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
  const countdown = formatCountdown(booking, now, today);
  // The countdown identifies today and tomorrow.
  const needsDate = countDaysBetween(today, booking.start) > 1;
  const details = joinDetails(
    needsDate
      ? formatDayAndTimeRange(booking, today)
      : formatTimeRange(booking),
    booking.room.name,
  );
  return (
    <Card
      aria-label={`Next booking: ${joinDetails(booking.title, countdown, details)}`}
      onPress={() => navigation.navigate('MyBookings')}
    >
      <Row gap="md">
        <RoomPhoto room={booking.room} variant="thumbnail" />
        <Column fill>
          <Text variant="section" color="primary">
            {countdown}
          </Text>
          <Text variant="rowTitle" numberOfLines={2}>
            {booking.title}
          </Text>
          <Caption>{details}</Caption>
        </Column>
        <Icon icon={ChevronRight} />
      </Row>
    </Card>
  );
}
