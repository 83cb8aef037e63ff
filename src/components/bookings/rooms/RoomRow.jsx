import { joinDetails } from '../../../lib/text';
import Badge from '../../ui/Badge';
import ListRow from '../../ui/ListRow';
import { describeRoom, formatMultiplier } from './roomLabels';
import RoomPhoto from './RoomPhoto';

export default function RoomRow({ room, onPress }) {
  return (
    <ListRow
      leading={<RoomPhoto room={room} variant="thumbnail" />}
      title={room.name}
      subtitle={joinDetails(describeRoom(room), formatMultiplier(room))}
      trailing={
        room.active ? undefined : <Badge label="Inactive" tone="neutral" />
      }
      onPress={onPress}
    />
  );
}
