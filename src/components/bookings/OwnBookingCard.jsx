import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { buildCalendarFile } from '../../api/bookings/bookings';
import { useShareFile } from '../../api/client/files';
import { getBookingPhase } from '../../lib/bookings';
import { useNow } from '../../stores/clockStore';
import { spacing } from '../../theme/metrics';
import Button from '../ui/Button';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import { showErrorToast } from '../ui/Toast';
import BookingBadge from './BookingBadge';
import BookingRow from './BookingRow';
import RoomPhoto from './rooms/RoomPhoto';

export default function OwnBookingCard({ booking, onExtend, onCancel }) {
  const navigation = useNavigation();
  const shareFile = useShareFile();
  const phase = getBookingPhase(booking, useNow());
  return (
    <RowGroup>
      <BookingRow
        booking={booking}
        leading={<RoomPhoto room={booking.room} variant="thumbnail" />}
        trailing={<BookingBadge phase={phase} />}
      />
      {phase === 'running' && (
        <CardAction title="Extend" booking={booking} onPress={onExtend} />
      )}
      {phase === 'upcoming' && (
        <Row gap="xxs" wrap>
          <CardAction
            title="Change"
            booking={booking}
            onPress={() =>
              navigation.navigate('MoveBooking', { bookingId: booking.id })
            }
          />
          <CardAction
            title="Add to calendar"
            booking={booking}
            loading={shareFile.isPending}
            onPress={() =>
              shareFile.mutate(buildCalendarFile(booking), {
                onError: showErrorToast,
              })
            }
          />
          <CardAction title="Cancel" booking={booking} onPress={onCancel} />
        </Row>
      )}
    </RowGroup>
  );
}

function CardAction({ title, booking, ...buttonProps }) {
  return (
    <Button
      title={title}
      aria-label={`${title} ${booking.title}`}
      variant="text"
      compact
      requiresConnection
      style={styles.action}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
