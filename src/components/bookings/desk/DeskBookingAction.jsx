import { getBookingPhase } from '../../../lib/bookings';
import { useNow } from '../../../stores/clockStore';
import Button from '../../ui/Button';
import BookingBadge from '../BookingBadge';

/** The end of a booking's row on Desk: Cancel until it starts, and then its state. */
export default function DeskBookingAction({ booking, member, onCancel }) {
  const phase = getBookingPhase(booking, useNow());
  if (phase !== 'upcoming') return <BookingBadge phase={phase} />;
  return (
    <Button
      title="Cancel"
      aria-label={`Cancel ${booking.title} for ${member.name}`}
      variant="tonal"
      compact
      requiresConnection
      onPress={onCancel}
    />
  );
}
