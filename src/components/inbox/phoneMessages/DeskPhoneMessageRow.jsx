import { hasOpenReply } from '../../../lib/phoneMessages';
import { buildDialUrl } from '../../../lib/phoneNumbers';
import { getFirstName } from '../../../lib/text';
import Callout from '../../ui/Callout';
import Caption from '../../ui/Caption';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import DeskLogRow from '../DeskLogRow';
import ReadBadge from '../ReadBadge';
import CallBackButton from './CallBackButton';
import MarkReplyDoneButton from './MarkReplyDoneButton';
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
        <MarkReplyDoneButton message={message} />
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
