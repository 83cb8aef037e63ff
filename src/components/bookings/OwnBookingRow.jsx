import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { useCenterTime, useToday } from '../../hooks/useCenterTime';
import {
  canEndEarly,
  getBookingPhase,
  getNextOccurrenceDate,
} from '../../lib/bookings';
import { formatRelativeDay, formatTimeRange } from '../../lib/dates';
import { joinDetails } from '../../lib/text';
import { useNow } from '../../stores/clockStore';
import { sizes, spacing } from '../../theme/metrics';
import ActionMenu from '../ui/ActionMenu';
import Button from '../ui/Button';
import Caption from '../ui/Caption';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import BookingBadge from './BookingBadge';
import BookingCountdown from './BookingCountdown';
import RoomPhoto from './rooms/RoomPhoto';
import { useAddToCalendar } from './useAddToCalendar';

/** With `isExpanded`, shows a countdown, and buttons for the actions that are otherwise in the menu. */
export default function OwnBookingRow({
  booking,
  isExpanded,
  isRoomBookable,
  onExtend,
  onEnd,
  onCancel,
}) {
  const navigation = useNavigation();
  const now = useNow();
  const centerTime = useCenterTime();
  const today = useToday();
  const addToCalendar = useAddToCalendar(booking);
  const phase = getBookingPhase(booking, now);
  const repeatText = booking.seriesId && 'Weekly';
  const buildActionProps = title => ({
    title,
    'aria-label': `${title} ${booking.title}`,
    variant: 'tonal',
    compact: true,
    requiresConnection: true,
    style: [styles.action, isExpanded && styles.wideAction],
  });

  function changeBooking() {
    navigation.navigate('MoveBooking', { bookingId: booking.id });
  }

  function bookAgain() {
    navigation.navigate('RoomDay', {
      roomId: booking.roomId,
      date: getNextOccurrenceDate(booking, centerTime),
      range: { start: booking.start, end: booking.end },
      title: booking.title,
    });
  }

  const menu = phase === 'upcoming' && (
    <ActionMenu
      key={booking.id}
      title={booking.title}
      actions={[
        { title: 'Change time or room', icon: Clock, onPress: changeBooking },
        {
          title: 'Add to my calendar',
          icon: CalendarPlus,
          openSystemDialog: addToCalendar,
        },
        {
          title: 'Cancel this booking',
          icon: CalendarX,
          tone: 'error',
          onPress: onCancel,
        },
      ]}
    />
  );

  if (!isExpanded) {
    const bookAgainButton = isRoomBookable && (
      <Button {...buildActionProps('Book again')} onPress={bookAgain} />
    );
    return (
      <ListRow
        // Beside Book again, a photo would leave the text too little room.
        leading={
          phase === 'upcoming' && (
            <RoomPhoto
              room={booking.room}
              variant="thumbnail"
              style={styles.smallPhoto}
            />
          )
        }
        title={booking.title}
        subtitle={joinDetails(
          formatRelativeDay(booking.start, today),
          repeatText,
        )}
        trailing={menu || bookAgainButton}
      >
        <Caption>
          {joinDetails(formatTimeRange(booking), booking.room.name)}
        </Caption>
        {phase === 'cancelled' && (
          <Row>
            <BookingBadge phase={phase} />
          </Row>
        )}
      </ListRow>
    );
  }
  return (
    <>
      <BookingCountdown
        booking={booking}
        trailing={menu}
        style={styles.countdown}
      >
        {repeatText && <Caption>{repeatText}</Caption>}
      </BookingCountdown>
      <Row wrap style={styles.actions}>
        {phase === 'running' ? (
          <Button {...buildActionProps('Extend')} onPress={onExtend} />
        ) : (
          <>
            <Button {...buildActionProps('Change')} onPress={changeBooking} />
            <Button
              {...buildActionProps('Add to calendar')}
              requiresConnection={false}
              isAction
              onPress={addToCalendar}
            />
          </>
        )}
        {canEndEarly(booking, now) && (
          <Button {...buildActionProps('End early')} onPress={onEnd} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  smallPhoto: { width: sizes.iconTile, height: sizes.iconTile },
  countdown: { padding: spacing.card },
  actions: { paddingHorizontal: spacing.card, paddingBottom: spacing.card },
  action: { paddingHorizontal: spacing.sm },
  wideAction: { flexGrow: 1 },
});
