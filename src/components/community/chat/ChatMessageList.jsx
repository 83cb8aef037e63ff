import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useUnsentMessages } from '../../../api/community/chatOutbox';
import { useToday } from '../../../hooks/useCenterTime';
import { getFirstName } from '../../../lib/text';
import { buildChatRows } from '../../../lib/threadRows';
import MessageList from '../../threads/MessageList';
import EmptyState from '../../ui/EmptyState';
import ChatMessageRow from './ChatMessageRow';
import MessageActions from './MessageActions';
import { useMarkReadWhileVisible } from './useMarkReadWhileVisible';

// Unlike the id, this is the same before and after the server stores a message.
function getRowKey({ message }) {
  return `${message.recipientId}:${message.clientMessageId}`;
}

export default function ChatMessageList({ partner, threadQuery }) {
  const today = useToday();
  const [selectedMessage, setSelectedMessage] = useState(null);
  const storedMessages = threadQuery.data.items;
  const unsentMessages = useUnsentMessages(partner.id, storedMessages);
  const messages = [...storedMessages].reverse().concat(unsentMessages);
  const handleScroll = useMarkReadWhileVisible(partner.id, storedMessages);

  return (
    <>
      <MessageList
        query={threadQuery}
        rows={buildChatRows(messages, { partnerId: partner.id, today })}
        getRowKey={getRowKey}
        renderRow={row => (
          <ChatMessageRow
            {...row}
            today={today}
            onSelect={setSelectedMessage}
          />
        )}
        emptyState={
          <EmptyState
            icon={MessageCircle}
            title={`Say hello to ${getFirstName(partner.name)}`}
            message="Your messages stay between the two of you, unless one is reported."
          />
        }
        onScroll={handleScroll}
      />
      {selectedMessage && (
        <MessageActions
          message={selectedMessage}
          isOwn={selectedMessage.recipientId === partner.id}
          onClose={() => setSelectedMessage(null)}
        />
      )}
    </>
  );
}
