import { canEndEarly, getBookingPhase } from '../../../lib/bookings';
import { useNow } from '../../../stores/clockStore';
import Button from '../../ui/Button';
import BookingBadge from '../BookingBadge';
import EndBookingButton from './EndBookingButton';

/** The end of a booking's row on Desk: Cancel until it starts, End early while it runs, and then its state. */
export default function DeskBookingAction({ booking, member, onCancel }) {
  const now = useNow();
  const phase = getBookingPhase(booking, now);
  if (canEndEarly(booking, now))
    return <EndBookingButton booking={booking} member={member} />;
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
