import { useEndMemberBooking } from '../../../api/bookings/deskBookings';
import { formatTime } from '../../../lib/dates';
import ConfirmButton from '../../ui/ConfirmButton';

export default function EndBookingButton({ booking, member }) {
  const endBooking = useEndMemberBooking();
  return (
    <ConfirmButton
      title="End early"
      aria-label={`End ${booking.title} early for ${member.name}`}
      variant="tonal"
      compact
      dialog={{
        title: 'End this booking early?',
        message: `${booking.room.name} becomes free at the next half hour. ${member.name} is notified and gets the rest of the hours back.`,
        mutation: endBooking,
        variables: booking.id,
        confirmTitle: 'End booking',
        successMessage: ({ end }) => `The booking ends at ${formatTime(end)}`,
        closeTitle: 'Keep booking',
      }}
    />
  );
}
