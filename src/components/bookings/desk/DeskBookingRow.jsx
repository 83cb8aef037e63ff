import { formatTimeRange } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import Caption from '../../ui/Caption';
import MemberRow from '../../ui/MemberRow';
import DeskBookingAction from './DeskBookingAction';

export default function DeskBookingRow({ booking, onCancel }) {
  const { member } = booking;
  return (
    <MemberRow
      member={member}
      subtitle={joinDetails(formatTimeRange(booking), booking.room.name)}
      trailing={
        <DeskBookingAction
          booking={booking}
          member={member}
          onCancel={onCancel}
        />
      }
    >
      <Caption>{booking.title}</Caption>
    </MemberRow>
  );
}
