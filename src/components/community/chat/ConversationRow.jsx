import { useNavigation } from '@react-navigation/native';
import { DELETED_MESSAGE_LABEL } from '../../threads/MessageBubble';
import ThreadPreviewRow from '../../threads/ThreadPreviewRow';
import Avatar from '../../ui/Avatar';
import CountBadge from '../../ui/CountBadge';

export default function ConversationRow({ conversation }) {
  const navigation = useNavigation();
  const { member, lastMessage, unreadCount } = conversation;
  const { senderId, sentAt, text } = lastMessage;
  const senderPrefix = senderId === member.id ? '' : 'You: ';
  return (
    <ThreadPreviewRow
      leading={<Avatar member={member} />}
      title={member.name}
      preview={text ? senderPrefix + text : DELETED_MESSAGE_LABEL}
      sentAt={sentAt}
      unreadLabel={unreadCount > 0 && `${unreadCount} unread`}
      unreadBadge={<CountBadge count={unreadCount} />}
      onPress={() => navigation.navigate('Chat', { memberId: member.id })}
    />
  );
}
