import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { buildCalendarFile } from '../../api/bookings/bookings';
import { getBookingPhase } from '../../lib/bookings';
import { useNow } from '../../stores/clockStore';
import { spacing } from '../../theme/metrics';
import Button from '../ui/Button';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import ShareFileButton from '../ui/ShareFileButton';
import BookingBadge from './BookingBadge';
import BookingRow from './BookingRow';
import RoomPhoto from './rooms/RoomPhoto';

export default function OwnBookingCard({ booking, onExtend, onCancel }) {
  const navigation = useNavigation();
  const phase = getBookingPhase(booking, useNow());
  const buildActionProps = title => ({
    title,
    'aria-label': `${title} ${booking.title}`,
    variant: 'text',
    compact: true,
    requiresConnection: true,
    style: styles.action,
  });
  return (
    <RowGroup>
      <BookingRow
        booking={booking}
        leading={<RoomPhoto room={booking.room} variant="thumbnail" />}
        trailing={<BookingBadge phase={phase} />}
      />
      {phase === 'running' && (
        <Button {...buildActionProps('Extend')} onPress={onExtend} />
      )}
      {phase === 'upcoming' && (
        <Row gap="xxs" wrap>
          <Button
            {...buildActionProps('Change')}
            onPress={() =>
              navigation.navigate('MoveBooking', { bookingId: booking.id })
            }
          />
          <ShareFileButton
            {...buildActionProps('Add to calendar')}
            file={buildCalendarFile(booking)}
          />
          <Button {...buildActionProps('Cancel')} onPress={onCancel} />
        </Row>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
