import { useNavigation } from '@react-navigation/native';
import Headset from 'lucide-react-native/icons/headset';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import { useCallInstructions } from '../../../api/inbox/callInstructions';
import { usePhoneMessages } from '../../../api/inbox/phoneMessages';
import { useToday } from '../../../hooks/useCenterTime';
import { formatRelativeDay } from '../../../lib/dates';
import { describeInstructions } from '../../../lib/phoneMessages';
import QueryList from '../../layout/QueryList';
import Badge from '../../ui/Badge';
import Caption from '../../ui/Caption';
import Card from '../../ui/Card';
import EmptyState from '../../ui/EmptyState';
import ListRow from '../../ui/ListRow';
import RowActions from '../../ui/RowActions';
import Text from '../../ui/Text';
import InboxRow from '../InboxRow';

export default function PhoneMessageList() {
  const navigation = useNavigation();
  const today = useToday();
  const messagesQuery = usePhoneMessages();
  const instructions = useCallInstructions().data;
  return (
    <QueryList
      query={messagesQuery}
      itemNames={['phone message']}
      header={
        instructions?.text && (
          <CallInstructionsCard instructions={instructions} />
        )
      }
      getSectionTitle={message => formatRelativeDay(message.receivedAt, today)}
      renderItem={message => (
        <InboxRow
          item={message}

          title={message.callerName}
          onPress={() =>
            navigation.navigate('PhoneMessage', { messageId: message.id })
          }
        >
          {message.callerNumber && <Caption>{message.callerNumber}</Caption>}
          <Text
            variant="label"
            weight="regular"
            color={message.read ? 'textMuted' : 'text'}
            numberOfLines={2}
          >
            {message.text}
          </Text>
          {message.repliedAt && (
            <RowActions>
              {message.replyDoneAt ? (
                <Badge label="Reply passed on" tone="success" />
              ) : (
                <Badge label="Reply sent" tone="primary" />
              )}
            </RowActions>
          )}
        </InboxRow>
      )}
      emptyState={
        <EmptyState
          icon={PhoneIncoming}
          title="No messages"
          message="When reception takes a call for you, you'll find it here."
        />
      }
    />
  );
}

function CallInstructionsCard({ instructions }) {
  const navigation = useNavigation();
  return (
    <Card padded={false}>
      <ListRow
        icon={Headset}
        title={describeInstructions(instructions)}
        onPress={() => navigation.navigate('CallInstructions')}
      >
        <Caption numberOfLines={2}>{instructions.text}</Caption>
      </ListRow>
    </Card>
  );
}
