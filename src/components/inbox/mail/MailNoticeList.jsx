import { useNavigation } from '@react-navigation/native';
import Mailbox from 'lucide-react-native/icons/mailbox';
import { useMailNotices } from '../../../api/inbox/mailNotices';
import { useToday } from '../../../hooks/useCenterTime';
import { formatRelativeDay } from '../../../lib/dates';
import QueryList from '../../layout/QueryList';
import Caption from '../../ui/Caption';
import EmptyState from '../../ui/EmptyState';
import InboxRow from '../InboxRow';
import { MailProgressBadges, MailStatusBadge } from './MailBadges';
import { MAIL_TYPES, describeSender, getMailTone } from './mailLabels';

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
          title={MAIL_TYPES[notice.type].label}
          onPress={() =>
            navigation.navigate('MailNotice', { noticeId: notice.id })
          }
        >
          <Caption numberOfLines={2}>{describeSender(notice)}</Caption>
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
