import { useNavigation } from '@react-navigation/native';
import Mailbox from 'lucide-react-native/icons/mailbox';
import { useMailNotices } from '../../../api/inbox/mailNotices';
import { useToday } from '../../../hooks/useCenterTime';
import { formatRelativeDay } from '../../../lib/dates';
import { joinDetails } from '../../../lib/text';
import QueryList from '../../layout/QueryList';
import Caption from '../../ui/Caption';
import EmptyState from '../../ui/EmptyState';
import Row from '../../ui/Row';
import InboxRow from '../InboxRow';
import { MailStatusBadge } from './MailBadges';
import {
  MAIL_TYPES,
  describeRequest,
  describeSender,
  getMailTone,
} from './mailLabels';

export default function MailNoticeList() {
  const navigation = useNavigation();
  const today = useToday();
  const noticesQuery = useMailNotices();
  return (
    <QueryList
      query={noticesQuery}
      itemNames={['mail item']}
      getSectionTitle={notice => formatRelativeDay(notice.receivedAt, today)}
      renderItem={notice => (
        <InboxRow
          item={notice}
          icon={MAIL_TYPES[notice.type].icon}
          tone={getMailTone(notice)}
          title={notice.sender || MAIL_TYPES[notice.type].label}
          onPress={() =>
            navigation.navigate('MailNotice', { noticeId: notice.id })
          }
        >
          <Row justify="space-between">
            <Caption>{describeNotice(notice)}</Caption>
            <MailStatusBadge notice={notice} />
          </Row>
        </InboxRow>
      )}
      emptyState={
        <EmptyState
          icon={Mailbox}
          title="No mail waiting"
          message="We'll let you know as soon as something arrives at reception."
        />
      }
    />
  );
}

function describeNotice(notice) {
  return joinDetails(
    notice.sender ? MAIL_TYPES[notice.type].label : describeSender(notice),
    notice.requestedAction && describeRequest(notice),
    notice.scannedAt && 'Scanned',
  );
}
