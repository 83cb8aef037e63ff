import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useToday } from '../../hooks/useCenterTime';
import { formatRelativeDay } from '../../lib/dates';
import QueryList from '../layout/QueryList';
import EmptyState from '../ui/EmptyState';
import AuditEventRow from './AuditEventRow';

/** The events of `query`, grouped by day. `record` is as for AuditEventRow. */
export default function AuditEventList({ query, record, emptyStateProps }) {
  const today = useToday();
  return (
    <QueryList
      query={query}
      getSectionTitle={event => formatRelativeDay(event.occurredAt, today)}
      renderItem={event => <AuditEventRow event={event} record={record} />}
      emptyState={
        <EmptyState
          icon={ScrollText}
          title="No activity yet"
          message="What staff add, change or delete appears here."
          {...emptyStateProps}
        />
      }
    />
  );
}
