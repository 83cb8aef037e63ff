import { useCancelBooking } from '../../api/bookings';
import { formatDate, formatTimeRange } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import BottomSheet from '../ui/BottomSheet';
import Button from '../ui/Button';
import Column from '../ui/Column';
import ConfirmDialog from '../ui/ConfirmDialog';
import ErrorCallout from '../ui/ErrorCallout';
import Text from '../ui/Text';
import { showSuccessToast } from '../ui/Toast';

function describeCancellation(booking, member) {
  const subject = member ? `${member.name} is notified and gets` : 'you get';
  return `${booking.room.name} on ${formatDate(booking.start)}, ${formatTimeRange(booking)} becomes free for others, and ${subject} ${formatCount(booking.hours, 'room hour')} back.`;
}

/** `member` is given when staff cancel on that member's behalf. */
export default function CancelBookingDialog({ booking, member, onClose }) {
  const cancelBooking = useCancelBooking(booking.id, {
    isDesk: Boolean(member),
  });
  const message = describeCancellation(booking, member);

  function handleCancelled(_booking, scope) {
    showSuccessToast(
      scope === 'single' ? 'Booking cancelled' : 'Bookings cancelled',
    );
    onClose();
  }

  function buildButtonProps(title, scope) {
    const loading =
      cancelBooking.isPending && cancelBooking.variables === scope;
    return {
      title,
      loading,
      disabled: cancelBooking.isPending && !loading,
      requiresConnection: true,
      onPress: () =>
        cancelBooking.mutate(scope, { onSuccess: handleCancelled }),
    };
  }

  if (booking.seriesId) {
    return (
      <BottomSheet title="Cancel a weekly booking?" visible onClose={onClose}>
        <Column gap="md">
          <Text color="textMuted">{message}</Text>
          <ErrorCallout error={cancelBooking.error} />
          <Button
            variant="danger"
            {...buildButtonProps('Cancel only this one', 'single')}
          />
          <Button
            variant="danger"
            {...buildButtonProps(
              'Cancel this and all that follow',
              'following',
            )}
          />
          <Button variant="outline" title="Keep booking" onPress={onClose} />
        </Column>
      </BottomSheet>
    );
  }
  return (
    <ConfirmDialog
      title="Cancel this booking?"
      message={message}
      error={cancelBooking.error}
      confirmButton={buildButtonProps('Cancel booking', 'single')}
      dismissTitle="Keep booking"
      onDismiss={onClose}
    />
  );
}
