import { useRecordHistory } from '../../../api/audit/deskAuditEvents';
import AuditEventList from '../../../components/audit/AuditEventList';
import Screen from '../../../components/layout/Screen';

export default function HistoryScreen({ route }) {
  const record = route.params;
  return (
    <Screen>
      <AuditEventList query={useRecordHistory(record)} record={record} />
    </Screen>
  );
}
