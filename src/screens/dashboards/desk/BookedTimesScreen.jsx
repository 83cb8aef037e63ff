import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useBookedTimes } from '../../../api/dashboards/deskMoney';
import { formatHours } from '../../../components/dashboards/money/moneyLabels';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import Caption from '../../../components/ui/Caption';
import EmptyState from '../../../components/ui/EmptyState';
import ListRow from '../../../components/ui/ListRow';
import ListTotal from '../../../components/ui/ListTotal';
import Text from '../../../components/ui/Text';
import {
  formatDate,
  formatMonthAndYear,
  formatInlineTimeRange,
  getDatePart,
} from '../../../lib/dates';
import { formatCount, joinDetails } from '../../../lib/text';

export default function BookedTimesScreen({ navigation, route }) {
  const { roomId, month } = route.params;
  const bookingsQuery = useBookedTimes(roomId, month);
  const page = bookingsQuery.data;

  function renderBooking(booking) {
    return (
      <ListRow
        title={booking.memberName}
        subtitle={booking.companyName}
        trailing={<Text variant="rowTitle">{booking.bookedHours} h</Text>}
        onPress={() =>
          navigation.navigate('DeskBookings', {
            date: getDatePart(booking.start),
          })
        }
      >
        <Caption>
          {joinDetails(booking.roomName, formatInlineTimeRange(booking))}
        </Caption>
      </ListRow>
    );
  }

  return (
    <Screen>
      <QueryList
        query={bookingsQuery}
        header={
          page?.itemCount > 0 && (
            <ListTotal
              count={joinDetails(
                formatDate(month, 'MMM yyyy'),
                formatCount(page.itemCount, 'booking'),
              )}
              total={formatHours(page.bookedHours)}
            />
          )
        }
        getSectionTitle={({ start }) => formatDate(start, 'EEE, MMM d')}
        renderItem={renderBooking}
        emptyState={
          <EmptyState
            icon={CalendarOff}
            title={`No bookings in ${formatMonthAndYear(month)}`}
            message="A booking counts here from its day on."
          />
        }
      />
    </Screen>
  );
}
