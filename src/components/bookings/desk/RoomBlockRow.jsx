import Ban from 'lucide-react-native/icons/ban';
import {
  formatDate,
  formatTime,
  formatTimeRange,
  getDatePart,
} from '../../../lib/dates';
import Button from '../../ui/Button';
import Caption from '../../ui/Caption';
import ListRow from '../../ui/ListRow';

function formatBlockRange({ start, end }) {
  if (getDatePart(start) === getDatePart(end))
    return formatTimeRange({ start, end });
  return [start, end]
    .map(instant => `${formatDate(instant)}, ${formatTime(instant)}`)
    .join(' to ');
}

export default function RoomBlockRow({ block, onRemove }) {
  return (
    <ListRow
      icon={Ban}
      tone="warning"
      title={`${block.room.name} blocked`}
      subtitle={formatBlockRange(block)}
      trailing={
        <Button
          title="Unblock"
          aria-label={`Unblock ${block.room.name}`}
          variant="tonal"
          compact
          requiresConnection
          onPress={onRemove}
        />
      }
    >
      <Caption>{block.title}</Caption>
    </ListRow>
  );
}
