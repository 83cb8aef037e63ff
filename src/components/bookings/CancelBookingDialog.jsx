import {
  useCancelBooking,
  useFollowingBookings,
} from '../../api/bookings/bookings';
import { formatDateList } from '../../lib/bookings';
import { formatDate, formatInlineTimeRange } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import MutationDialog from '../ui/MutationDialog';

function describeReturnedHours(hours, member) {
  if (hours === 0)
    return member
      ? `${member.name} is notified.`
      : 'Your room hours stay as they are.';
  const subject = member ? `${member.name} is notified and gets` : 'You get';
  return `${subject} ${formatCount(hours, 'room hour')} back.`;
}

function describeFollowingBookings({ data, isError }, member) {
  if (data)
    return `This and all that follow: ${formatCount(data.dates.length, 'booking')}, on ${formatDateList(data.dates)}. ${describeReturnedHours(data.hours, member)}`;
  return isError
    ? "We couldn't load the bookings that follow. To cancel them too, close this and try again."
    : 'Checking the bookings that follow…';
}

/** `member` is given when staff cancel on that member's behalf. */
export default function CancelBookingDialog({ booking, member, onClose }) {
  const isDesk = Boolean(member);
  const cancelBooking = useCancelBooking({ isDesk });
  const followingQuery = useFollowingBookings(booking, { isDesk });
  const isSingle = !booking.seriesId || followingQuery.data?.dates.length <= 1;
  const message = `${booking.room.name} on ${formatDate(booking.start)}, ${formatInlineTimeRange(booking)} becomes free for others. ${describeReturnedHours(booking.hours, member)}`;
  const seriesProps = !isSingle && {
    title: 'Cancel a weekly booking?',
    message: `Only this one: ${message}\n\n${describeFollowingBookings(followingQuery, member)}`,
    confirmTitle: 'Cancel only this one',
    alternative: followingQuery.data && {
      confirmTitle: 'Cancel this and all that follow',
      successMessage: 'Bookings cancelled',
      variables: { bookingId: booking.id, scope: 'following' },
    },
  };
  return (
    <MutationDialog
      title="Cancel this booking?"
      message={message}
      mutation={cancelBooking}
      variables={{ bookingId: booking.id, scope: 'single' }}
      confirmTitle="Cancel booking"
      successMessage="Booking cancelled"
      closeTitle="Keep booking"
      onClose={onClose}
      {...seriesProps}
    />
  );
}
