import Trash from 'lucide-react-native/icons/trash';
import { formatDate, formatTime } from '../../lib/dates';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { formatQuantity, SERVICES } from './services';

/** `onDelete` is given in the staff view only. */
export default function UsageEntryRow({ entry, onDelete }) {
  const title = entry.description ?? SERVICES[entry.serviceCode].name;
  const day = formatDate(entry.occurredAt, 'EEE, MMM d');
  return (
    <ListRow
      title={title}
      subtitle={
        entry.recordedByName
          ? `${day} · Recorded by ${entry.recordedByName}`
          : `${day}, ${formatTime(entry.occurredAt)}`
      }
      trailing={
        <Row gap="xs">
          <Text variant="rowTitle">
            {formatQuantity(entry.serviceCode, entry.quantity)}
          </Text>
          {onDelete && entry.isDeletable && (
            <IconButton
              icon={Trash}
              label={`Delete ${title}`}
              color="textMuted"
              requiresConnection
              onPress={() => onDelete(entry)}
            />
          )}
        </Row>
      }
    />
  );
}
