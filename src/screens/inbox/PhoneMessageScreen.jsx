import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import {
  useMarkPhoneMessageRead,
  usePhoneMessage,
} from '../../api/phoneMessages';
import { useMarkReadOnOpen } from '../../components/inbox/useMarkReadOnOpen';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Card from '../../components/ui/Card';
import DetailRow from '../../components/ui/DetailRow';
import IconHeading from '../../components/ui/IconHeading';
import RowGroup from '../../components/ui/RowGroup';
import SectionLabel from '../../components/ui/SectionLabel';
import Text from '../../components/ui/Text';
import { formatDateTime } from '../../lib/dates';

export default function PhoneMessageScreen({ route }) {
  const messageQuery = usePhoneMessage(route.params.messageId);
  useMarkReadOnOpen(messageQuery.data, useMarkPhoneMessageRead().mutate);
  return (
    <Screen>
      <QueryContent query={messageQuery}>
        {message => (
          <>
            <IconHeading
              icon={PhoneIncoming}
              tone="info"
              title={message.callerName}
              message="called for you"
            />
            <SectionLabel title="Message" />
            <Card>
              <Text selectable>{message.text}</Text>
            </Card>
            <RowGroup>
              {message.callerNumber && (
                <DetailRow label="Number" value={message.callerNumber} />
              )}
              <DetailRow
                label="Received"
                value={formatDateTime(message.receivedAt)}
              />
            </RowGroup>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
