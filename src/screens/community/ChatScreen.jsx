import { useThread } from '../../api/community/chat';
import { usePublicProfile } from '../../api/community/directory';
import ChatComposer from '../../components/community/chat/ChatComposer';
import ChatHeader from '../../components/community/chat/ChatHeader';
import ChatMessageList from '../../components/community/chat/ChatMessageList';
import MessagingGuard from '../../components/community/MessagingGuard';
import QueryFallback from '../../components/layout/QueryFallback';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import ThreadLayout from '../../components/threads/ThreadLayout';

export default function ChatScreen({ route }) {
  const { memberId } = route.params;
  const partnerQuery = usePublicProfile(memberId);
  const threadQuery = useThread(memberId);
  const partner = partnerQuery.data;

  // The key resets the screen's state when a profile's Message button reuses it for another member.
  return (
    <Screen key={memberId}>
      {partner && <ChatHeader partner={partner} />}
      {partner && threadQuery.data ? (
        <ThreadLayout
          footer={
            <MessagingGuard member={partner}>
              <ChatComposer partnerId={partner.id} />
            </MessagingGuard>
          }
        >
          <ChatMessageList partner={partner} threadQuery={threadQuery} />
        </ThreadLayout>
      ) : (
        <ScrollContent>
          <QueryFallback query={partner ? threadQuery : partnerQuery} />
        </ScrollContent>
      )}
    </Screen>
  );
}
