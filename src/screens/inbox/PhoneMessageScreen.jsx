import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Reply from 'lucide-react-native/icons/reply';
import {
  useMarkPhoneMessageRead,
  usePhoneMessage,
} from '../../api/inbox/phoneMessages';
import DialButton from '../../components/inbox/phoneMessages/DialButton';
import PhoneMessageCard from '../../components/inbox/phoneMessages/PhoneMessageCard';
import ReplyNote from '../../components/inbox/phoneMessages/ReplyNote';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import CellRow from '../../components/ui/CellRow';
import Footnote from '../../components/ui/Footnote';
import IconHeading from '../../components/ui/IconHeading';
import SectionLabel from '../../components/ui/SectionLabel';
import { useMarkReadOnOpen } from '../../hooks/useMarkReadOnOpen';
import { hasOpenReply } from '../../lib/phoneMessages';
import { buildDialUrl } from '../../lib/phoneNumbers';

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

function PhoneMessageActions({ message }) {
  const navigation = useNavigation();
  const dialUrl = buildDialUrl(message.callerNumber);
  return (
    <CellRow>
      <Button
        title={hasOpenReply(message) ? 'Edit reply' : 'Reply'}
        variant={dialUrl ? 'tonal' : 'primary'}
        icon={Reply}
        requiresConnection
        onPress={() =>
          navigation.navigate('PhoneMessageReply', { messageId: message.id })
        }
      />
      {dialUrl && (
        <DialButton title="Call back" icon={Phone} dialUrl={dialUrl} />
      )}
    </CellRow>
  );
}
