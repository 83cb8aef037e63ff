import { formatDate, formatTimeRange } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import MutationDialog from '../ui/MutationDialog';

function describeCancellation(booking, member) {
  const subject = member ? `${member.name} is notified and gets` : 'You get';
  return `${booking.room.name} on ${formatDate(booking.start)}, ${formatTimeRange(booking)} becomes free for others. ${subject} ${formatCount(booking.hours, 'room hour')} back.`;
}

/** `member` is given when staff cancel on that member's behalf. */
export default function CancelBookingDialog({
  booking,
  member,
  cancelBooking,
  onClose,
}) {
  const isWeekly = Boolean(booking.seriesId);
  return (
    <MutationDialog
      title={isWeekly ? 'Cancel a weekly booking?' : 'Cancel this booking?'}
      message={describeCancellation(booking, member)}
      mutation={cancelBooking}
      variables="single"
      confirmTitle={isWeekly ? 'Cancel only this one' : 'Cancel booking'}
      successMessage="Booking cancelled"
      alternative={
        isWeekly && {
          confirmTitle: 'Cancel this and all that follow',
          variables: 'following',
          successMessage: 'Bookings cancelled',
        }
      }
      closeTitle="Keep booking"
      onClose={onClose}
    />
  );
}
