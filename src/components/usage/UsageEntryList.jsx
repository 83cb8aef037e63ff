import Trash from 'lucide-react-native/icons/trash';
import { useCurrentMember } from '../../api/dashboards/home';
import { useScreenTitle } from '../../hooks/useScreenTitle';
import {
  formatDate,
  formatMonthAndYear,
  formatMonthName,
  formatTime,
} from '../../lib/dates';
import { capitalizeText, joinDetails } from '../../lib/text';
import QueryList from '../layout/QueryList';
import ActionMenu from '../ui/ActionMenu';
import EmptyState from '../ui/EmptyState';
import Footnote from '../ui/Footnote';
import ListRow from '../ui/ListRow';
import Row from '../ui/Row';
import Text from '../ui/Text';
import ServiceCard from './ServiceCard';
import { SERVICES, formatQuantity } from './services';

/**
 * The entries of one service in `month`, under that service's card once `usage` has loaded.
 * With `isOwnOnly`, the entries are the viewer's, while the card is still the company's.
 */
export default function UsageEntryList({
  query,
  usage,
  month,
  serviceCode,
  isOwnOnly = false,
  onDelete,
}) {
  const { name, icon } = SERVICES[serviceCode];
  const emptyText = `no ${name.toLowerCase()} in ${formatMonthName(month)}`;
  const title = isOwnOnly
    ? 'What you used'
    : `Used by ${usage?.company.name ?? 'the company'}`;
  useScreenTitle(formatMonthAndYear(month));
  return (
    <QueryList
      query={query}
      itemNames={['entry', 'entries']}
      header={
        usage && (
          <>
            <ServiceCard usage={usage} serviceCode={serviceCode} />
            {isOwnOnly && (
              <Footnote>{`These totals count everyone at ${usage.company.name}. Only your own entries are listed.`}</Footnote>
            )}
          </>
        )
      }
      getSectionTitle={() => title}
      renderItem={entry => <UsageEntryRow entry={entry} onDelete={onDelete} />}
      emptyState={
        <EmptyState
          icon={icon}
          title={
            isOwnOnly ? `You used ${emptyText}` : capitalizeText(emptyText)
          }
          message={
            isOwnOnly
              ? 'What you use of this allowance is listed here.'
              : 'Everything that counts toward this allowance is listed here.'
          }
        />
      }
    />
  );
}

/** `onDelete` is given in the staff view only. */
function UsageEntryRow({ entry, onDelete }) {
  const memberName =
    entry.memberId === useCurrentMember().id ? null : entry.memberName;
  const title =
    entry.description ?? memberName ?? SERVICES[entry.serviceCode].name;
  const day = formatDate(entry.occurredAt, 'EEE, MMM d');
  const deleteAction = {
    title: 'Delete this entry',
    icon: Trash,
    tone: 'error',
    onPress: () => onDelete(entry),
  };
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(
        entry.description && memberName,
        entry.recordedByName
          ? `${day} · Recorded by ${entry.recordedByName}`
          : `${day}, ${formatTime(entry.occurredAt)}`,
      )}
      trailing={
        <Row gap="xs">
          <Text variant="rowTitle">
            {formatQuantity(entry.serviceCode, entry.quantity)}
          </Text>
          {onDelete && entry.isDeletable && (
            <ActionMenu key={entry.id} title={title} actions={[deleteAction]} />
          )}
        </Row>
      }
    />
  );
}
