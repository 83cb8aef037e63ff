import { formatTimeRange } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import Caption from '../../ui/Caption';
import MemberRow from '../../ui/MemberRow';

export default function DeskBookingRow({ booking, onPress }) {
  return (
    <MemberRow
      member={booking.member}
      subtitle={joinDetails(formatTimeRange(booking), booking.room.name)}
      onPress={onPress}
    >
      <Caption>{joinDetails(booking.member.company, booking.title)}</Caption>
    </MemberRow>
  );
}
