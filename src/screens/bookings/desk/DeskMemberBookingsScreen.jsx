import { useState } from 'react';
import { useMemberBookings } from '../../../api/bookings/deskBookings';
import MemberLoader from '../../../components/accounts/members/MemberLoader';
import BookingBadge from '../../../components/bookings/BookingBadge';
import BookingPeriodList from '../../../components/bookings/BookingPeriodList';
import BookingRow from '../../../components/bookings/BookingRow';
import DeskBookingActions from '../../../components/bookings/desk/DeskBookingActions';
import NewDeskBookingButton from '../../../components/bookings/desk/NewDeskBookingButton';
import { useToday } from '../../../hooks/useCenterTime';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { getBookingPhase } from '../../../lib/bookings';
import { formatRelativeDay } from '../../../lib/dates';
import { getFirstName } from '../../../lib/text';
import { useNow } from '../../../stores/clockStore';

export default function DeskMemberBookingsScreen({ route }) {
  return (
    <MemberLoader memberId={route.params.memberId}>
      {member => <MemberBookings member={member} />}
    </MemberLoader>
  );
}

function MemberBookings({ member }) {
  const [period, setPeriod] = useState('upcoming');
  const [selectedBooking, setSelectedBooking] = useState(null);
  const bookingsQuery = useMemberBookings(member.id, period);
  const now = useNow();
  const today = useToday();
  useScreenTitle(`${getFirstName(member.name)}'s bookings`);

  function renderRow(booking) {
    const phase = getBookingPhase(booking, now);
    return (
      <BookingRow
        booking={booking}
        trailing={
          phase === 'upcoming' ? undefined : <BookingBadge phase={phase} />
        }
        onPress={
          period === 'upcoming' ? () => setSelectedBooking(booking) : undefined
        }
      />
    );
  }

  return (
    <>
      <BookingPeriodList
        period={period}
        onPeriodChange={setPeriod}
        query={bookingsQuery}
        getSectionTitle={booking => formatRelativeDay(booking.start, today)}
        renderItem={renderRow}
        emptyMessage={`Rooms booked by or for ${member.name} show up here.`}
        footer={member.active && <NewDeskBookingButton memberId={member.id} />}
      />
      {selectedBooking && (
        <DeskBookingActions
          booking={selectedBooking}
          member={member}
          onClose={() => setSelectedBooking(null)}
        />
      )}
    </>
  );
}
