import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { StyleSheet } from 'react-native';
import { useCenterTime } from '../../hooks/useCenterTime';
import {
  canEndEarly,
  getBookingPhase,
  getNextOccurrenceDate,
} from '../../lib/bookings';
import { useNow } from '../../stores/clockStore';
import { spacing } from '../../theme/metrics';
import ActionMenu from '../ui/ActionMenu';
import Button from '../ui/Button';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';
import AddToCalendarButton from './AddToCalendarButton';
import BookingBadge from './BookingBadge';
import BookingRow from './BookingRow';
import RoomPhoto from './rooms/RoomPhoto';

export default function OwnBookingCard({
  booking,
  isRoomBookable,
  onExtend,
  onEnd,
  onCancel,
}) {
  const navigation = useNavigation();
  const now = useNow();
  const centerTime = useCenterTime();
  const phase = getBookingPhase(booking, now);
  const isOver = phase === 'finished' || phase === 'cancelled';
  const buildActionProps = title => ({
    title,
    'aria-label': `${title} ${booking.title}`,
    variant: 'text',
    compact: true,
    requiresConnection: true,
    style: styles.action,
  });
  const cancelAction = {
    title: 'Cancel this booking',
    icon: CalendarX,
    tone: 'error',
    onPress: onCancel,
  };

  function bookAgain() {
    navigation.navigate('RoomDay', {
      roomId: booking.roomId,
      date: getNextOccurrenceDate(booking, centerTime),
      range: { start: booking.start, end: booking.end },
      title: booking.title,
    });
  }

  return (
    <RowGroup>
      <BookingRow
        booking={booking}
        leading={<RoomPhoto room={booking.room} variant="thumbnail" />}
        trailing={<BookingBadge phase={phase} />}
      />
      {phase === 'running' && (
        <Row gap="xxs" wrap>
          <Button {...buildActionProps('Extend')} onPress={onExtend} />
          {canEndEarly(booking, now) && (
            <Button {...buildActionProps('End early')} onPress={onEnd} />
          )}
        </Row>
      )}
      {phase === 'upcoming' && (
        <Row gap="xxs" wrap>
          <Button
            {...buildActionProps('Change')}
            onPress={() =>
              navigation.navigate('MoveBooking', { bookingId: booking.id })
            }
          />
          <AddToCalendarButton
            {...buildActionProps('Add to calendar')}
            booking={booking}
          />
          <ActionMenu
            key={booking.id}
            title={booking.title}
            actions={[cancelAction]}
          />
        </Row>
      )}
      {isOver && isRoomBookable && (
        <Button {...buildActionProps('Book again')} onPress={bookAgain} />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
