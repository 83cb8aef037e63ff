import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  useCancelMemberBooking,
  useDeskBookings,
} from '../../../api/bookings/deskBookings';
import CancelBookingDialog from '../../../components/bookings/CancelBookingDialog';
import DateStrip from '../../../components/bookings/DateStrip';
import DeskBookingRow from '../../../components/bookings/desk/DeskBookingRow';
import NewDeskBookingButton from '../../../components/bookings/desk/NewDeskBookingButton';
import OccupancyCard from '../../../components/bookings/desk/OccupancyCard';
import RoomBlockRow from '../../../components/bookings/desk/RoomBlockRow';
import UnblockRoomDialog from '../../../components/bookings/desk/UnblockRoomDialog';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import Button from '../../../components/ui/Button';
import CellRow from '../../../components/ui/CellRow';
import EmptyState from '../../../components/ui/EmptyState';
import { useToday } from '../../../hooks/useCenterTime';
import { spacing } from '../../../theme/metrics';

export default function DeskBookingsScreen({ navigation }) {
  const today = useToday();
  const [date, setDate] = useState(today);
  const [bookingToCancel, setBookingToCancel] = useState(null);
  const [blockToRemove, setBlockToRemove] = useState(null);
  const bookingsQuery = useDeskBookings(date);
  const cancelBooking = useCancelMemberBooking(bookingToCancel?.id);
  const isPast = date < today;
  const bookableDate = isPast ? today : date;

  function renderRow(booking) {
    return booking.status === 'blocked' ? (
      <RoomBlockRow
        block={booking}
        onRemove={() => setBlockToRemove(booking)}
      />
    ) : (
      <DeskBookingRow
        booking={booking}
        onCancel={() => setBookingToCancel(booking)}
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
            style={styles.footerButton}
          />
        </CellRow>
      }
    >
      <QueryList
        key={date}
        query={bookingsQuery}
        header={isPast ? undefined : <OccupancyCard date={date} />}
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
      {bookingToCancel && (
        <CancelBookingDialog
          booking={bookingToCancel}
          cancelBooking={cancelBooking}
          member={bookingToCancel.member}
          onClose={() => setBookingToCancel(null)}
        />
      )}
      {blockToRemove && (
        <UnblockRoomDialog
          block={blockToRemove}
          onClose={() => setBlockToRemove(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps both titles on one line on a narrow phone.
  footerButton: { paddingHorizontal: spacing.sm },
});
