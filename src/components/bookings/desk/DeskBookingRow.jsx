import { formatTimeRange } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import Avatar from '../../ui/Avatar';
import ListRow from '../../ui/ListRow';
import Text from '../../ui/Text';
import DeskBookingAction from './DeskBookingAction';

export default function DeskBookingRow({ booking, onCancel }) {
  const { member } = booking;
  return (
    <ListRow
      leading={<Avatar member={member} />}
      title={member.name}
      subtitle={joinDetails(formatTimeRange(booking), booking.room.name)}
      trailing={
        <DeskBookingAction
          booking={booking}
          member={member}
          onCancel={onCancel}
        />
      }
    >
      <Text variant="caption" color="textMuted">
        {booking.title}
      </Text>
    </ListRow>
  );
}
