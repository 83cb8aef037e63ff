import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet } from 'react-native';
import { hasOpenReply } from '../../../lib/phoneMessages';
import { buildDialUrl } from '../../../lib/phoneNumbers';
import { getFirstName, truncateText } from '../../../lib/text';
import { spacing } from '../../../theme/metrics';
import Callout from '../../ui/Callout';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import InboxRow from '../InboxRow';
import DialButton from './DialButton';
import MarkReplyDoneButton from './MarkReplyDoneButton';
import ReplyNote from './ReplyNote';

// Leaves room for the recipient in the two lines of the title.
const MAX_CALLER_NAME_LENGTH = 24;

export default function DeskPhoneMessageRow({ message, onPress }) {
  const callerName = truncateText(message.callerName, MAX_CALLER_NAME_LENGTH);
  return (
    <>
      <InboxRow
        item={message}
        title={`${callerName} → ${message.member.name}`}
        onPress={onPress}
      >
        <Caption numberOfLines={1}>For {message.member.company}</Caption>
        <Text variant="label" weight="regular" numberOfLines={1}>
          {message.text}
        </Text>
      </InboxRow>
      {hasOpenReply(message) && <OpenReply message={message} />}
    </>
  );
}

function OpenReply({ message }) {
  const dialUrl = buildDialUrl(message.callerNumber);
  return (
    <Column gap="sm" style={styles.reply}>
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
            title={message.callerNumber}
            aria-label={`Call ${message.callerNumber}`}
            icon={Phone}
            variant="outline"
            compact
            style={styles.dialButton}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  reply: { paddingHorizontal: spacing.card, paddingBottom: spacing.md },
  dialButton: { flexShrink: 1 },
});
