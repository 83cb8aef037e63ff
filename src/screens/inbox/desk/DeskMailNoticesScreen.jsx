import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Mailbox from 'lucide-react-native/icons/mailbox';
import ScanText from 'lucide-react-native/icons/scan-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useDeskMailNotices } from '../../../api/inbox/deskMailNotices';
import MailLogRow from '../../../components/inbox/mail/MailLogRow';
import WaitingMailList from '../../../components/inbox/mail/WaitingMailList';
import { useDeskLogFilter } from '../../../components/inbox/useDeskLogFilter';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import SearchField from '../../../components/ui/SearchField';
import SegmentedControl from '../../../components/ui/SegmentedControl';
import { useToday } from '../../../hooks/useCenterTime';
import { formatRelativeDay } from '../../../lib/dates';

const SEGMENTS = [
  { value: 'waiting', label: 'Waiting' },
  { value: 'requested', label: 'Requests' },
  { value: 'flagged', label: 'Flagged' },
  { value: 'closed', label: 'History' },
];
const EMPTY_STATES = {
  waiting: {
    icon: Mailbox,
    title: 'No mail waiting',
    message: "Log a letter or package, and it appears in its owner's Inbox.",
  },
  requested: {
    icon: ScanText,
    title: 'No requests',
    message: 'Requests to scan, forward or discard mail appear here.',
  },
  flagged: {
    icon: BadgeCheck,
    title: 'Nothing flagged',
    message: 'Certified mail appears here if it is unread after 4 hours.',
  },
  closed: {
    icon: Mailbox,
    title: 'No history yet',
    message: 'Collected, forwarded and discarded mail appears here.',
  },
  search: {
    icon: SearchX,
    title: 'No mail found',
    message: 'Try part of a name, company or sender.',
  },
};

export default function DeskMailNoticesScreen({ navigation }) {
  const { status, setStatus, memberId, canLog } = useDeskLogFilter({
    title: 'Mail',
    defaultStatus: 'waiting',
  });
  const [searchText, setSearchText] = useState('');
  const List = status === 'waiting' ? WaitingMailList : MailLogList;
  return (
    <Screen
      header={
        <>
          <SegmentedControl
            options={SEGMENTS}
            value={status}
            onChange={setStatus}
          />
          <SearchField
            placeholder="Member, company or sender"
            onSearch={setSearchText}
          />
        </>
      }
      footer={
        canLog && (
          <Button
            title="Log mail"
            requiresConnection
            onPress={() => navigation.navigate('LogMail', { memberId })}
          />
        )
      }
    >
      {/* Remounted, or the previous segment's rows would stay until the next ones load. */}
      <List
        key={status}
        status={status}
        memberId={memberId}
        searchText={searchText}
        emptyState={
          <EmptyState {...EMPTY_STATES[searchText ? 'search' : status]} />
        }
      />
    </Screen>
  );
}

function MailLogList({ status, memberId, searchText, emptyState }) {
  const today = useToday();
  const noticesQuery = useDeskMailNotices({ status, memberId, searchText });
  return (
    <QueryList
      query={noticesQuery}
      getSectionTitle={notice => formatRelativeDay(notice.receivedAt, today)}
      renderItem={notice => <MailLogRow notice={notice} />}
      emptyState={emptyState}
    />
  );
}
