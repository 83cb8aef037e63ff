import { useState } from 'react';
import {
  useCancelMemberBooking,
  useMemberBookings,
} from '../../../api/bookings/deskBookings';
import MemberLoader from '../../../components/accounts/members/MemberLoader';
import BookingPeriodList from '../../../components/bookings/BookingPeriodList';
import BookingRow from '../../../components/bookings/BookingRow';
import CancelBookingDialog from '../../../components/bookings/CancelBookingDialog';
import DeskBookingAction from '../../../components/bookings/desk/DeskBookingAction';
import NewDeskBookingButton from '../../../components/bookings/desk/NewDeskBookingButton';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { getFirstName } from '../../../lib/text';

export default function DeskMemberBookingsScreen({ route }) {
  return (
    <MemberLoader memberId={route.params.memberId}>
      {member => <MemberBookings member={member} />}
    </MemberLoader>
  );
}

function MemberBookings({ member }) {
  const [period, setPeriod] = useState('upcoming');
  const [bookingToCancel, setBookingToCancel] = useState(null);
  const bookingsQuery = useMemberBookings(member.id, period);
  const cancelBooking = useCancelMemberBooking();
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
        footer={<NewDeskBookingButton memberId={member.id} />}
      />
      {bookingToCancel && (
        <CancelBookingDialog
          booking={bookingToCancel}
          cancelBooking={cancelBooking}
          member={member}
          onClose={() => setBookingToCancel(null)}
        />
      )}
    </>
  );
}
