import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import {
  useMarkPhoneMessageRead,
  usePhoneMessage,
} from '../../api/inbox/phoneMessages';
import PhoneMessageActions from '../../components/inbox/phoneMessages/PhoneMessageActions';
import PhoneMessageCard from '../../components/inbox/phoneMessages/PhoneMessageCard';
import ReplyNote from '../../components/inbox/phoneMessages/ReplyNote';
import { useMarkReadOnOpen } from '../../components/inbox/useMarkReadOnOpen';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Footnote from '../../components/ui/Footnote';
import IconHeading from '../../components/ui/IconHeading';
import SectionLabel from '../../components/ui/SectionLabel';
import { hasOpenReply } from '../../lib/phoneMessages';

export default function PhoneMessageScreen({ route }) {
  const messageQuery = usePhoneMessage(route.params.messageId);
  useMarkReadOnOpen(messageQuery.data, useMarkPhoneMessageRead().mutate);
  return (
    <Screen
      footer={
        messageQuery.data && <PhoneMessageActions message={messageQuery.data} />
      }
    >
      <QueryContent query={messageQuery}>
        {message => (
          <>
            <IconHeading
              icon={PhoneIncoming}
              tone="info"
              title={message.callerName}
              titleVariant="title"
              message="called for you"
            />
            <PhoneMessageCard message={message} />
            {message.replyText && (
              <>
                <SectionLabel title="Your reply to reception" />
                <ReplyNote message={message} />
              </>
            )}
            {hasOpenReply(message) && (
              <Footnote>Reception marks it done once it is passed on.</Footnote>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
