import Trash from 'lucide-react-native/icons/trash';
import { useScreenTitle } from '../../hooks/useScreenTitle';
import {
  formatDate,
  formatMonthAndYear,
  formatMonthName,
  formatTime,
} from '../../lib/dates';
import QueryList from '../layout/QueryList';
import EmptyState from '../ui/EmptyState';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import Text from '../ui/Text';
import ServiceCard from './ServiceCard';
import { SERVICES, formatQuantity } from './services';

/** The entries of one service in `month`, under that service's card once `usage` has loaded. */
export default function UsageEntryList({
  query,
  usage,
  month,
  serviceCode,
  title,
  onDelete,
}) {
  const { name, icon } = SERVICES[serviceCode];
  useScreenTitle(formatMonthAndYear(month));
  return (
    <QueryList
      query={query}
      header={usage && <ServiceCard usage={usage} serviceCode={serviceCode} />}
      getSectionTitle={() => title}
      renderItem={entry => <UsageEntryRow entry={entry} onDelete={onDelete} />}
      emptyState={
        <EmptyState
          icon={icon}
          title={`No ${name.toLowerCase()} in ${formatMonthName(month)}`}
          message="Everything that counts toward this allowance is listed here."
        />
      }
    />
  );
}

/** `onDelete` is given in the staff view only. */
function UsageEntryRow({ entry, onDelete }) {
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
