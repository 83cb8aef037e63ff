import { useNavigation } from '@react-navigation/native';
import Mailbox from 'lucide-react-native/icons/mailbox';
import { useMailNotices } from '../../../api/inbox/mailNotices';
import { useToday } from '../../../hooks/useCenterTime';
import { formatRelativeDay } from '../../../lib/dates';
import QueryList from '../../layout/QueryList';
import EmptyState from '../../ui/EmptyState';
import Text from '../../ui/Text';
import InboxRow from '../InboxRow';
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
          item={notice}
          icon={MAIL_TYPES[notice.type].icon}
          tone="warning"
          title={MAIL_TYPES[notice.type].label}
          onPress={() =>
            navigation.navigate('MailNotice', { noticeId: notice.id })
          }
        >
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {describeSender(notice)}
          </Text>
          <MailProgressBadges notice={notice}>
            <MailStatusBadge notice={notice} />
          </MailProgressBadges>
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
