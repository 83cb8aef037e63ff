import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useDeskReports } from '../../../api/community/deskReports';
import ReportCard from '../../../components/community/ReportCard';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import EmptyState from '../../../components/ui/EmptyState';
import SegmentedControl from '../../../components/ui/SegmentedControl';

const STATUSES = [
  { value: 'open', label: 'Open' },
  { value: 'resolved', label: 'Resolved' },
];

export default function DeskReportsScreen() {
  const [status, setStatus] = useState('open');
  const reportsQuery = useDeskReports(status);
  return (
    <Screen
      header={
        <SegmentedControl
          options={STATUSES}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <QueryList
        key={status}
        query={reportsQuery}
        itemNames={['report']}
        separateCards
        renderItem={report => <ReportCard report={report} />}
        emptyState={
          <EmptyState
            icon={ShieldCheck}
            title={`No ${status} reports`}
            message="Messages that members report appear here. The rest of their chats stay private."
          />
        }
      />
    </Screen>
  );
}
