import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Repeat from 'lucide-react-native/icons/repeat';
import { useRoom } from '../../api/bookings/rooms';
import { useToday } from '../../hooks/useCenterTime';
import { formatDuration } from '../../lib/bookings';
import {
  countHours,
  formatDate,
  formatDayDistance,
  formatTimeRange,
} from '../../lib/dates';
import { capitalizeText, formatCount } from '../../lib/text';
import QueryFallback from '../layout/QueryFallback';
import Caption from '../ui/Caption';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import ConfirmationPhoto from './rooms/ConfirmationPhoto';
import { describeMultiplier, describeRoom } from './rooms/roomLabels';

/** `usedHours` is undefined until the preview has loaded. With `lastDate`, describes a weekly series. */
export default function BookingSummaryCard({
  roomId,
  range,
  usedHours,
  lastDate,
  showsPhoto = false,
}) {
  const roomQuery = useRoom(roomId);
  const room = roomQuery.data;
  const today = useToday();
  if (!room) return <QueryFallback query={roomQuery} />;
  const usageText =
    usedHours === undefined
      ? formatDuration(countHours(range))
      : `Uses ${formatCount(usedHours, 'room hour')}`;
  return (
    <RowGroup header={showsPhoto && <ConfirmationPhoto room={room} />}>
      <ListRow
        icon={DoorOpen}
        title={room.name}
        subtitle={describeRoom(room)}
      />
      {lastDate ? (
        <ListRow
          icon={Repeat}
          title={`Every ${formatDate(range.start, 'EEEE')}`}
          subtitle={`${formatDate(range.start)} to ${formatDate(lastDate)}`}
        />
      ) : (
        <ListRow
          icon={Calendar}
          title={formatDate(range.start, 'EEEE, MMMM d')}
          subtitle={capitalizeText(formatDayDistance(range.start, today))}
        />
      )}
      <ListRow
        icon={Clock}
        title={formatTimeRange(range)}
        subtitle={lastDate ? `${usageText} each week` : usageText}
      >
        {room.hoursMultiplier !== 1 && (
          <Caption>{describeMultiplier(room)}</Caption>
        )}
      </ListRow>
    </RowGroup>
  );
}
