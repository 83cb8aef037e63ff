import { useState } from 'react';
import { useBookings } from '../../api/bookings/bookings';
import { useRooms } from '../../api/bookings/rooms';
import BookingPeriodList from '../../components/bookings/BookingPeriodList';
import CancelBookingDialog from '../../components/bookings/CancelBookingDialog';
import EndBookingDialog from '../../components/bookings/EndBookingDialog';
import ExtendOptions from '../../components/bookings/ExtendOptions';
import OwnBookingRow from '../../components/bookings/OwnBookingRow';
import BottomSheet from '../../components/ui/BottomSheet';
import { getBookingPhase, hasEnded } from '../../lib/bookings';
import { useNow } from '../../stores/clockStore';

export default function MyBookingsScreen({ navigation }) {
  const [period, setPeriod] = useState('upcoming');
  const [bookingToCancel, setBookingToCancel] = useState(null);
  const [bookingToExtend, setBookingToExtend] = useState(null);
  const [bookingToEnd, setBookingToEnd] = useState(null);
  const bookingsQuery = useBookings(period);
  const activeRooms = useRooms().data?.items ?? [];
  const closeExtendSheet = () => setBookingToExtend(null);
  const now = useNow();
  const nextBooking = bookingsQuery.data?.items.find(
    booking => !hasEnded(booking, now),
  );
  const isExpanded = booking =>
    period === 'upcoming' &&
    (booking === nextBooking || getBookingPhase(booking, now) === 'running');

  return (
    <>
      <BookingPeriodList
        period={period}
        onPeriodChange={setPeriod}
        query={bookingsQuery}
        getSectionKey={isExpanded}
        renderItem={booking => (
          <OwnBookingRow
            booking={booking}
            isExpanded={isExpanded(booking)}
            isRoomBookable={activeRooms.some(
              room => room.id === booking.roomId,
            )}
            onExtend={() => setBookingToExtend(booking)}
            onEnd={() => setBookingToEnd(booking)}
            onCancel={() => setBookingToCancel(booking)}
          />
        )}
        emptyMessage="Pick a room and a time, and it will show up here."
        emptyAction={{
          title: 'Book a room',
          onPress: () => navigation.popTo('Tabs', { screen: 'Book' }),
        }}
      />
      {bookingToCancel && (
        <CancelBookingDialog
          booking={bookingToCancel}
          onClose={() => setBookingToCancel(null)}
        />
      )}
      {bookingToEnd && (
        <EndBookingDialog
          booking={bookingToEnd}
          onClose={() => setBookingToEnd(null)}
        />
      )}
      {bookingToExtend && (
        <BottomSheet title="Extend booking" visible onClose={closeExtendSheet}>
          <ExtendOptions booking={bookingToExtend} onClose={closeExtendSheet} />
        </BottomSheet>
      )}
    </>
  );
}
