import Check from 'lucide-react-native/icons/check';
import { useMarkReplyDone } from '../../api/phoneMessages';
import { hasOpenReply } from '../../lib/calls';
import Row from '../ui/Row';
import Text from '../ui/Text';
import DeskLogRow from './DeskLogRow';
import MutationButton from './MutationButton';
import ReadBadge from './ReadBadge';
import ReplyNote from './ReplyNote';

export default function CallLogRow({ message, onPress }) {
  return (
    <DeskLogRow
      notice={message}
      details={[message.callerName]}
      badge={<ReadBadge notice={message} />}
      footer={hasOpenReply(message) && <OpenReply message={message} />}
      onPress={onPress}
    >
      <Text variant="label" weight="regular" numberOfLines={2}>
        {message.text}
      </Text>
    </DeskLogRow>
  );
}

function OpenReply({ message }) {
  const markDone = useMarkReplyDone();
  return (
    <>
      <ReplyNote message={message} />
      <Row justify="space-between" wrap>
        <MutationButton
          title="Mark done"
          aria-label={`Mark done: ${message.member.name}`}
          variant="outline"
          icon={Check}
          compact
          mutation={markDone}
          variables={message}
          successMessage="Marked as done"
        />
        <Text variant="label" selectable>
          {message.callerNumber}
        </Text>
      </Row>
    </>
  );
}
