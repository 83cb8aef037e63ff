import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import { hasOpenReply } from '../../../lib/phoneMessages';
import { buildDialUrl } from '../../../lib/phoneNumbers';
import { getFirstName, joinDetails } from '../../../lib/text';
import Callout from '../../ui/Callout';
import Caption from '../../ui/Caption';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import DeskLogRow from '../DeskLogRow';
import ReadBadge from '../ReadBadge';
import DialButton from './DialButton';
import MarkReplyDoneButton from './MarkReplyDoneButton';
import ReplyNote from './ReplyNote';

export default function DeskPhoneMessageRow({ message, onPress }) {
  return (
    <DeskLogRow
      item={message}
      details={[message.member.company]}
      badge={<ReadBadge item={message} />}
      footer={hasOpenReply(message) && <OpenReply message={message} />}
      onPress={onPress}
    >
      <Caption>
        From {joinDetails(message.callerName, message.callerNumber)}
      </Caption>
      <Text variant="label" weight="regular" numberOfLines={2}>
        {message.text}
      </Text>
    </DeskLogRow>
  );
}

function OpenReply({ message }) {
  const dialUrl = buildDialUrl(message.callerNumber);
  return (
    <>
      {message.previousReplyText && (
        <Callout
          tone="warning"
          title={`${getFirstName(message.member.name)} changed this reply`}
          message={`Before: “${message.previousReplyText}”`}
        />
      )}
      <ReplyNote message={message} />
      <Row wrap>
        <MarkReplyDoneButton
          title="Mark done"
          aria-label={`Mark done: ${message.member.name}`}
          variant="outline"
          icon={Check}
          messageId={message.id}
          replyText={message.replyText}
          isChanged={Boolean(message.previousReplyText)}
        />
        {dialUrl && (
          <DialButton
            dialUrl={dialUrl}
            title="Call"
            icon={Phone}
            variant="outline"
            compact
          />
        )}
      </Row>
    </>
  );
}
