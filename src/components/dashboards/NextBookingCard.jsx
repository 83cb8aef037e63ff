import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useBookings } from '../../api/bookings/bookings';
import { useToday } from '../../hooks/useCenterTime';
import { hasEnded } from '../../lib/bookings';
import { formatDayAndTimeRange } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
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

  if (!booking) {
    return (
      <RowGroup>
        <ListRow
          icon={CalendarPlus}
          title="No upcoming bookings"
          subtitle="Find a room for your next meeting"
          onPress={() => navigation.navigate('Book')}
        />
      </RowGroup>
    );
  }
  return (
    <Card onPress={() => navigation.navigate('MyBookings')}>
      <Row gap="md">
        <RoomPhoto room={booking.room} variant="thumbnail" />
        <Column fill>
          <Text variant="section" color="primary">
            Next booking
          </Text>
          <Text variant="rowTitle" numberOfLines={2}>
            {booking.title}
          </Text>
          <Caption>
            {joinDetails(
              formatDayAndTimeRange(booking, today),
              booking.room.name,
            )}
          </Caption>
        </Column>
        <Icon icon={ChevronRight} />
      </Row>
    </Card>
  );
}
