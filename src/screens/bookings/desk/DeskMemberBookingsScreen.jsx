import { useState } from 'react';
import { useMemberBookings } from '../../../api/bookings/deskBookings';
import BookingPeriodList from '../../../components/bookings/BookingPeriodList';
import BookingRow from '../../../components/bookings/BookingRow';
import CancelBookingDialog from '../../../components/bookings/CancelBookingDialog';
import DeskBookingAction from '../../../components/bookings/desk/DeskBookingAction';
import NewDeskBookingButton from '../../../components/bookings/desk/NewDeskBookingButton';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { getFirstName } from '../../../lib/text';

export default function DeskMemberBookingsScreen({ route }) {
  const { member } = route.params;
  const [period, setPeriod] = useState('upcoming');
  const [bookingToCancel, setBookingToCancel] = useState(null);
  const bookingsQuery = useMemberBookings(member.id, period);
  useScreenTitle(`${getFirstName(member.name)}'s bookings`);

  return (
    <>
      <BookingPeriodList
        period={period}
        onPeriodChange={setPeriod}
        query={bookingsQuery}
        renderItem={booking => (
          <BookingRow
            booking={booking}
            trailing={
              <DeskBookingAction
                booking={booking}
                member={member}
                onCancel={() => setBookingToCancel(booking)}
              />
            }
          />
        )}
        emptyMessage={`Rooms booked by or for ${member.name} show up here.`}
        footer={<NewDeskBookingButton member={member} />}
      />
      {bookingToCancel && (
        <CancelBookingDialog
          booking={bookingToCancel}
          member={member}
          onClose={() => setBookingToCancel(null)}
        />
      )}
    </>
  );
}
