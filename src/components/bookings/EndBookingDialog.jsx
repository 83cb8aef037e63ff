import { useEndBooking } from '../../api/bookings/bookings';
import { formatTime } from '../../lib/dates';
import MutationDialog from '../ui/MutationDialog';

/** `member` is given when staff end that member's booking. */
export default function EndBookingDialog({ booking, member, onClose }) {
  const subject = member ? `${member.name} is notified and gets` : 'You get';
  return (
    <MutationDialog
      title="End this booking early?"
      message={`${booking.room.name} becomes free at the next half hour. ${subject} any unused hours back.`}
      mutation={useEndBooking({ isDesk: Boolean(member) })}
      variables={booking.id}
      confirmTitle="End booking"
      successMessage={({ end }) => `The booking ends at ${formatTime(end)}`}
      closeTitle="Keep booking"
      onClose={onClose}
    />
  );
}
