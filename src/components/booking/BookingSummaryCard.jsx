import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useToday } from '../../hooks/useCenterTime';
import {
  countHours,
  formatDate,
  formatDayDistance,
  formatTimeRange,
} from '../../lib/dates';
import { capitalizeText, formatCount } from '../../lib/text';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import { describeRoom } from './RoomCard';
import RoomPhoto from './RoomPhoto';

export default function BookingSummaryCard({ room, range }) {
  const today = useToday();
  return (
    <RowGroup header={<RoomPhoto room={room} variant="hero" />}>
      <ListRow
        leading={<IconTile icon={DoorOpen} />}
        title={room.name}
        subtitle={describeRoom(room)}
      />
      <ListRow
        leading={<IconTile icon={Calendar} />}
        title={formatDate(range.start, 'EEEE, MMMM d')}
        subtitle={capitalizeText(formatDayDistance(range.start, today))}
      />
      <ListRow
        leading={<IconTile icon={Clock} />}
        title={formatTimeRange(range)}
        subtitle={`Uses ${formatCount(countHours(range), 'room hour')}`}
      />
    </RowGroup>
  );
}
