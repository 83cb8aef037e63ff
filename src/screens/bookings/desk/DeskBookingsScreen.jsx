import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDeskBookings } from '../../../api/bookings/deskBookings';
import DateStrip from '../../../components/bookings/DateStrip';
import NewDeskBookingButton from '../../../components/bookings/desk/NewDeskBookingButton';
import OccupancyCard from '../../../components/bookings/desk/OccupancyCard';
import { useDeskBookingRows } from '../../../components/bookings/desk/useDeskBookingRows';
import { useLastBookableDate } from '../../../components/bookings/useLastBookableDate';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import Button from '../../../components/ui/Button';
import Callout from '../../../components/ui/Callout';
import CellRow from '../../../components/ui/CellRow';
import EmptyState from '../../../components/ui/EmptyState';
import { useToday } from '../../../hooks/useCenterTime';
import { formatDate } from '../../../lib/dates';
import { spacing } from '../../../theme/metrics';

export default function DeskBookingsScreen({ navigation }) {
  const today = useToday();
  const [date, setDate] = useState(today);
  const bookingsQuery = useDeskBookings(date);
  const lastBookableDate = useLastBookableDate();
  const { renderRow, dialogs } = useDeskBookingRows();
  const isPast = date < today;
  // Such a day stays selectable, because it can have blocks.
  const isTooFarAhead = date > lastBookableDate;
  const bookableDate = isPast ? today : date;

  function renderHeader() {
    if (isPast) return undefined;
    if (!isTooFarAhead) return <OccupancyCard date={date} />;
    return (
      <Callout
        tone="info"
        message={`Rooms can be booked until ${formatDate(lastBookableDate)}. You can already block a room on this day.`}
      />
    );
  }

  return (
    <Screen
      header={<DateStrip date={date} allowsPast onChange={setDate} />}
      footer={
        <CellRow>
          <Button
            title="Block a room"
            variant="outline"
            requiresConnection
            style={styles.footerButton}
            onPress={() =>
              navigation.navigate('BlockRoom', { date: bookableDate })
            }
          />
          <NewDeskBookingButton
            date={bookableDate}
            disabled={isTooFarAhead}
            style={styles.footerButton}
          />
        </CellRow>
      }
    >
      <QueryList
        key={date}
        query={bookingsQuery}
        header={renderHeader()}
        renderItem={renderRow}
        emptyState={
          <EmptyState
            icon={CalendarDays}
            title="No bookings"
            message={
              isPast
                ? 'No room was booked on this day.'
                : 'Every room is free on this day.'
            }
          />
        }
      />
      {dialogs}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps both titles on one line on a narrow phone.
  footerButton: { paddingHorizontal: spacing.sm },
});
