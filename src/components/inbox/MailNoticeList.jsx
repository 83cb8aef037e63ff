import { useNavigation } from '@react-navigation/native';
import Mailbox from 'lucide-react-native/icons/mailbox';
import { useMailNotices } from '../../api/mailNotices';
import { useToday } from '../../hooks/useCenterTime';
import { formatRelativeDay } from '../../lib/dates';
import QueryList from '../layout/QueryList';
import EmptyState from '../ui/EmptyState';
import Row from '../ui/Row';
import Text from '../ui/Text';
import InboxRow from './InboxRow';
import { MailProgressBadges, MailStatusBadge } from './MailBadges';
import { describeSender, MAIL_TYPES } from './mailLabels';

export default function MailNoticeList() {
  const navigation = useNavigation();
  const today = useToday();
  const noticesQuery = useMailNotices();
  return (
    <QueryList
      query={noticesQuery}
      getSectionTitle={notice => formatRelativeDay(notice.receivedAt, today)}
      renderItem={notice => (
        <InboxRow
          notice={notice}
          icon={MAIL_TYPES[notice.type].icon}
          tone="warning"
          title={MAIL_TYPES[notice.type].label}
          onPress={() =>
            navigation.navigate('MailNotice', { noticeId: notice.id })
          }
        >
          <Row justify="space-between">
            <Text variant="caption" color="textMuted" numberOfLines={2}>
              {describeSender(notice)}
            </Text>
            <MailStatusBadge notice={notice} />
          </Row>
          <MailProgressBadges notice={notice} />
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
