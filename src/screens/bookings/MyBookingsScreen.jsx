import { useState } from 'react';
import { useBookings, useCancelBooking } from '../../api/bookings/bookings';
import BookingPeriodList from '../../components/bookings/BookingPeriodList';
import CancelBookingDialog from '../../components/bookings/CancelBookingDialog';
import ExtendBookingSheet from '../../components/bookings/ExtendBookingSheet';
import OwnBookingCard from '../../components/bookings/OwnBookingCard';

export default function MyBookingsScreen({ navigation }) {
  const [period, setPeriod] = useState('upcoming');
  const [bookingToCancel, setBookingToCancel] = useState(null);
  const [bookingToExtend, setBookingToExtend] = useState(null);
  const bookingsQuery = useBookings(period);
  const cancelBooking = useCancelBooking();

  return (
    <>
      <BookingPeriodList
        period={period}
        onPeriodChange={setPeriod}
        query={bookingsQuery}
        separateCards
        renderItem={booking => (
          <OwnBookingCard
            booking={booking}
            onExtend={() => setBookingToExtend(booking)}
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
          cancelBooking={cancelBooking}
          onClose={() => setBookingToCancel(null)}
        />
      )}
      {bookingToExtend && (
        <ExtendBookingSheet
          booking={bookingToExtend}
          onClose={() => setBookingToExtend(null)}
        />
      )}
    </>
  );
}
