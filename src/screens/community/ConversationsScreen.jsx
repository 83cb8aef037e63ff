import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { useConversations } from '../../api/community/chat';
import ConversationRow from '../../components/community/chat/ConversationRow';
import QueryList from '../../components/layout/QueryList';
import Screen from '../../components/layout/Screen';
import EmptyState from '../../components/ui/EmptyState';

export default function ConversationsScreen({ navigation }) {
  const conversationsQuery = useConversations();
  return (
    <Screen>
      <QueryList
        query={conversationsQuery}
        itemNames={['chat']}
        renderItem={conversation => (
          <ConversationRow conversation={conversation} />
        )}
        emptyState={
          <EmptyState
            icon={MessagesSquare}
            title="No chats yet"
            message="Find a neighbor in the directory and say hello."
            action={{ title: 'Browse members', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
