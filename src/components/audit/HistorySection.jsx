import { useNavigation } from '@react-navigation/native';
import { useRecordHistory } from '../../api/audit/deskAuditEvents';
import RefreshError from '../layout/RefreshError';
import RowGroup from '../ui/RowGroup';
import SectionLabel from '../ui/SectionLabel';
import AuditEventRow from './AuditEventRow';

const MAX_EVENT_COUNT = 3;

/** The latest events, if any, of `record`, which is `{ invoiceId }` or `{ companyId }`. */
export default function HistorySection({ record }) {
  const navigation = useNavigation();
  const historyQuery = useRecordHistory(record);
  const events = historyQuery.data?.items ?? [];
  if (events.length === 0)
    return (
      <RefreshError query={historyQuery} title="We couldn't load the history" />
    );
  return (
    <>
      <SectionLabel
        title="History"
        actionTitle={events.length > MAX_EVENT_COUNT && 'See all'}
        aria-label="See all history"
        onAction={() => navigation.navigate('History', record)}
      />
      <RowGroup>
        {events.slice(0, MAX_EVENT_COUNT).map(event => (
          <AuditEventRow
            key={event.id}
            event={event}
            record={record}
            showsDay
          />
        ))}
      </RowGroup>
    </>
  );
}
