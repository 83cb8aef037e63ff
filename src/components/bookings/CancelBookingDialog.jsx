import { formatDate, formatTimeRange } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import ConfirmDialog from '../ui/ConfirmDialog';
import { showSuccessToast } from '../ui/Toast';
import ScopeSheet, { buildScopeButton } from './ScopeSheet';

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
  const action = { mutation: cancelBooking, onSuccess: handleCancelled };
  const dialogProps = {
    message: describeCancellation(booking, member),
    error: cancelBooking.error,
    closeTitle: 'Keep booking',
    onClose: closeDialog,
  };

  function closeDialog() {
    cancelBooking.reset();
    onClose();
  }

  function handleCancelled(_booking, scope) {
    showSuccessToast(
      scope === 'single' ? 'Booking cancelled' : 'Bookings cancelled',
    );
    onClose();
  }

  return booking.seriesId ? (
    <ScopeSheet
      title="Cancel a weekly booking?"
      confirmButtons={[
        buildScopeButton('Cancel only this one', 'single', action),
        buildScopeButton(
          'Cancel this and all that follow',
          'following',
          action,
        ),
      ]}
      {...dialogProps}
    />
  ) : (
    <ConfirmDialog
      title="Cancel this booking?"
      confirmButton={buildScopeButton('Cancel booking', 'single', action)}
      {...dialogProps}
    />
  );
}
