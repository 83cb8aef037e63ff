import CheckCheck from 'lucide-react-native/icons/check-check';
import Phone from 'lucide-react-native/icons/phone';
import Reply from 'lucide-react-native/icons/reply';
import { useState } from 'react';
import { useDeskPhoneMessages } from '../../../api/inbox/deskPhoneMessages';
import DeskPhoneMessageRow from '../../../components/inbox/phoneMessages/DeskPhoneMessageRow';
import DeskPhoneMessageSheet from '../../../components/inbox/phoneMessages/DeskPhoneMessageSheet';
import { useDeskLogFilter } from '../../../components/inbox/useDeskLogFilter';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import SegmentedControl from '../../../components/ui/SegmentedControl';
import { useToday } from '../../../hooks/useCenterTime';
import { formatRelativeDay } from '../../../lib/dates';

const SEGMENTS = [
  { value: 'all', label: 'All' },
  { value: 'unread', label: 'Unread' },
  { value: 'replied', label: 'Replies' },
];
const EMPTY_STATES = {
  all: {
    icon: Phone,
    title: 'No calls logged',
    message: "Log a call, and it appears in the member's Inbox.",
  },
  unread: {
    icon: CheckCheck,
    title: 'Nothing unread',
    message: 'Every message has been opened.',
  },
  replied: {
    icon: Reply,
    title: 'No replies to pass on',
    message: "A member's reply stays here until you mark it done.",
  },
};

export default function DeskPhoneMessagesScreen({ navigation }) {
  const today = useToday();
  const { status, setStatus, memberId, canLog } = useDeskLogFilter({
    title: 'Calls',
    defaultStatus: 'all',
  });
  const messagesQuery = useDeskPhoneMessages({ status, memberId });
  const [openMessage, setOpenMessage] = useState(null);
  return (
    <Screen
      header={
        <SegmentedControl
          options={SEGMENTS}
          value={status}
          onChange={setStatus}
        />
      }
      footer={
        canLog && (
          <Button
            title="Log call"
            requiresConnection
            onPress={() => navigation.navigate('LogPhoneMessage', { memberId })}
          />
        )
      }
    >
      <QueryList
        key={status}
        query={messagesQuery}
        getSectionTitle={message =>
          formatRelativeDay(message.receivedAt, today)
        }
        renderItem={message => (
          <DeskPhoneMessageRow
            message={message}
            onPress={() => setOpenMessage(message)}
          />
        )}
        emptyState={<EmptyState {...EMPTY_STATES[status]} />}
      />
      {openMessage && (
        <DeskPhoneMessageSheet
          // The tapped copy stands in once the message has left this segment.
          message={
            messagesQuery.data?.items.find(({ id }) => id === openMessage.id) ??
            openMessage
          }
          onClose={() => setOpenMessage(null)}
        />
      )}
    </Screen>
  );
}
