import Check from 'lucide-react-native/icons/check';
import { useMarkReplyDone } from '../../../api/inbox/deskPhoneMessages';
import { hasOpenReply } from '../../../lib/phoneMessages';
import { buildDialUrl } from '../../../lib/phoneNumbers';
import Caption from '../../ui/Caption';
import MutationButton from '../../ui/MutationButton';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import DeskLogRow from '../DeskLogRow';
import ReadBadge from '../ReadBadge';
import CallBackButton from './CallBackButton';
import ReplyNote from './ReplyNote';

export default function DeskPhoneMessageRow({ message, onPress }) {
  return (
    <DeskLogRow
      item={message}
      details={[message.callerName]}
      badge={<ReadBadge item={message} />}
      footer={hasOpenReply(message) && <OpenReply message={message} />}
      onPress={onPress}
    >
      {message.callerNumber && <Caption>{message.callerNumber}</Caption>}
      <Text variant="label" weight="regular" numberOfLines={2}>
        {message.text}
      </Text>
    </DeskLogRow>
  );
}

function OpenReply({ message }) {
  const markDone = useMarkReplyDone();
  const dialUrl = buildDialUrl(message.callerNumber);
  return (
    <>
      <ReplyNote message={message} />
      <Row wrap>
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
        {dialUrl && (
          <CallBackButton
            dialUrl={dialUrl}
            title="Call"
            variant="outline"
            compact
          />
        )}
      </Row>
    </>
  );
}
