import { useCancelBooking } from '../../api/bookings';
import { formatDate, formatTimeRange } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import ConfirmDialog from '../ui/ConfirmDialog';
import { showSuccessToast } from '../ui/Toast';

export default function CancelBookingDialog({ booking, onClose }) {
  const cancelBooking = useCancelBooking();

  function handleCancelled() {
    showSuccessToast('Booking cancelled');
    onClose();
  }

  return (
    <ConfirmDialog
      title="Cancel this booking?"
      message={`${booking.room.name} on ${formatDate(booking.start)}, ${formatTimeRange(booking)} becomes free for others, and you get ${formatCount(booking.hours, 'room hour')} back.`}
      error={cancelBooking.error}
      confirmButton={{
        title: 'Cancel booking',
        requiresConnection: true,
        loading: cancelBooking.isPending,
        onPress: () =>
          cancelBooking.mutate(booking.id, { onSuccess: handleCancelled }),
      }}
      dismissTitle="Keep booking"
      onDismiss={onClose}
    />
  );
}
