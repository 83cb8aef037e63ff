import { FlashList } from '@shopify/flash-list';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useUnsentMessages } from '../../../api/community/chatOutbox';
import { useToday } from '../../../hooks/useCenterTime';
import { getFirstName } from '../../../lib/text';
import { buildThreadRows } from '../../../lib/threadRows';
import { useTheme } from '../../../theme';
import { spacing } from '../../../theme/metrics';
import { useReportDataAge } from '../../layout/dataAge';
import FlashListCell from '../../layout/FlashListCell';
import RefreshError from '../../layout/RefreshError';
import ScrollContent from '../../layout/ScrollContent';
import EmptyState from '../../ui/EmptyState';
import MessageActions from './MessageActions';
import MessageRow from './MessageRow';
import { useMarkReadWhileVisible } from './useMarkReadWhileVisible';

// Opens at the newest message, and follows new ones within this fraction of a screen from the end.
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

// Unlike the id, this is the same before and after the server stores a message.
function getRowKey({ message }) {
  return `${message.recipientId}:${message.clientMessageId}`;
}

export default function MessageList({ partner, threadQuery }) {
  const { colors } = useTheme();
  const today = useToday();
  const [selectedMessage, setSelectedMessage] = useState(null);
  const storedMessages = threadQuery.data.items;
  const unsentMessages = useUnsentMessages(partner.id, storedMessages);
  const messages = [...storedMessages].reverse().concat(unsentMessages);
  const listRef = useScrollToOwnMessage(partner.id, messages.at(-1));
  const handleScroll = useMarkReadWhileVisible(partner.id, storedMessages);

  useReportDataAge(threadQuery);

  function fetchOlderPage() {
    if (threadQuery.hasNextPage)
      threadQuery.fetchNextPage({ cancelRefetch: false });
  }

  if (messages.length === 0) {
    return (
      <ScrollContent enabled={false}>
        <EmptyState
          icon={MessageCircle}
          title={`Say hello to ${getFirstName(partner.name)}`}
          message="Your messages stay between the two of you, unless one is reported."
        />
      </ScrollContent>
    );
  }
  return (
    <>
      {threadQuery.isError && (
        <View style={styles.content}>
          <RefreshError query={threadQuery} title="Some messages didn't load" />
        </View>
      )}
      <FlashList
        CellRendererComponent={FlashListCell}
        ref={listRef}
        data={buildThreadRows(messages, { partnerId: partner.id, today })}
        keyExtractor={getRowKey}
        renderItem={({ item }) => (
          <MessageRow {...item} today={today} onSelect={setSelectedMessage} />
        )}
        ListHeaderComponent={
          <ActivityIndicator
            aria-hidden
            animating={threadQuery.isFetchingNextPage}
            color={colors.primary}
          />
        }
        onScroll={handleScroll}
        onStartReached={fetchOlderPage}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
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

/** Returns a ref for a list, which scrolls to its end when `lastMessage` is a new one to the partner. */
function useScrollToOwnMessage(partnerId, lastMessage) {
  const { clientMessageId, recipientId } = lastMessage ?? {};
  const listRef = useRef(null);
  const previousId = useRef(clientMessageId);

  useEffect(() => {
    if (recipientId === partnerId && clientMessageId !== previousId.current)
      listRef.current.scrollToEnd({ animated: false });
    previousId.current = clientMessageId;
  }, [clientMessageId, partnerId, recipientId]);

  return listRef;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
