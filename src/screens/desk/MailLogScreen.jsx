import Mailbox from 'lucide-react-native/icons/mailbox';
import { useState } from 'react';
import { useDeskMailNotices } from '../../api/mailNotices';
import MailLogRow from '../../components/inbox/MailLogRow';
import QueryList from '../../components/layout/QueryList';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/ui/EmptyState';
import SegmentedControl from '../../components/ui/SegmentedControl';
import { useToday } from '../../hooks/useCenterTime';
import { formatRelativeDay } from '../../lib/dates';

const STATUSES = [
  { value: 'waiting', label: 'Waiting' },
  { value: 'collected', label: 'Collected' },
];

export default function MailLogScreen({ navigation }) {
  const today = useToday();
  const [status, setStatus] = useState('waiting');
  const noticesQuery = useDeskMailNotices(status);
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
        query={noticesQuery}
        getSectionTitle={notice => formatRelativeDay(notice.receivedAt, today)}
        renderItem={notice => <MailLogRow notice={notice} />}
        emptyState={
          <EmptyState
            icon={Mailbox}
            title={`No mail ${status}`}
            message="Log a letter or package, and its owner hears at once."
            action={{
              title: 'Log mail',
              requiresConnection: true,
              onPress: () => navigation.navigate('LogMail'),
            }}
          />
        }
      />
    </Screen>
  );
}
