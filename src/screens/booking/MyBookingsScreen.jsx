import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useBookings } from '../../api/bookings';
import BookingRow from '../../components/booking/BookingRow';
import CancelBookingDialog from '../../components/booking/CancelBookingDialog';
import QueryList from '../../components/layout/QueryList';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/ui/EmptyState';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { useToday } from '../../hooks/useCenterTime';
import { formatRelativeDay } from '../../lib/dates';

const PERIODS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export default function MyBookingsScreen({ navigation }) {
  const today = useToday();
  const [period, setPeriod] = useState('upcoming');
  const [bookingToCancel, setBookingToCancel] = useState(null);
  const bookingsQuery = useBookings(period);

  return (
    <Screen
      header={
        <SegmentedControl
          options={PERIODS}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      <QueryList
        key={period}
        query={bookingsQuery}
        getSectionTitle={booking => formatRelativeDay(booking.start, today)}
        renderItem={booking => (
          <BookingRow
            booking={booking}
            onCancel={() => setBookingToCancel(booking)}
          />
        )}
        emptyState={
          <EmptyState
            icon={CalendarDays}
            title={`No ${period} bookings`}
            message="Pick a room and a time, and it will show up here."
            action={{
              title: 'Book a room',
              onPress: () => navigation.popTo('Tabs', { screen: 'Book' }),
            }}
          />
        }
      />
      {bookingToCancel && (
        <CancelBookingDialog
          booking={bookingToCancel}
          onClose={() => setBookingToCancel(null)}
        />
      )}
    </Screen>
  );
}
