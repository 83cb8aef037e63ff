import Ban from 'lucide-react-native/icons/ban';
import { formatBlockRange } from '../../../lib/bookings';
import Caption from '../../ui/Caption';
import ListRow from '../../ui/ListRow';

export default function RoomBlockRow({ block, onPress }) {
  return (
    <ListRow
      icon={Ban}
      tone="warning"
      title={`${block.room.name} blocked`}
      subtitle={formatBlockRange(block)}
      onPress={onPress}
    >
      <Caption>{block.title}</Caption>
    </ListRow>
  );
}
