import { useToday } from '../../hooks/useCenterTime';
import { describeNextBooking } from '../../lib/bookings';
import { useNow } from '../../stores/clockStore';
import Caption from '../ui/Caption';
import Column from '../ui/Column';
import Row from '../ui/Row';
import Text from '../ui/Text';
import RoomPhoto from './rooms/RoomPhoto';

/** The next or a running booking, with the time until its start. `children` follow its details. */
export default function BookingCountdown({
  booking,
  trailing,
  style,
  children,
}) {
  const { countdown, details } = describeNextBooking(
    booking,
    useNow(),
    useToday(),
  );
  return (
    <Row gap="md" style={style}>
      <RoomPhoto room={booking.room} variant="thumbnail" />
      <Column fill>
        <Text variant="section" color="primary">
          {countdown}
        </Text>
        <Text variant="rowTitle" numberOfLines={2}>
          {booking.title}
        </Text>
        <Caption>{details}</Caption>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}
