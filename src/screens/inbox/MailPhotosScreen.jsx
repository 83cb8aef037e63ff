import { useMailNotice } from '../../api/inbox/mailNotices';
import MailPhotoPager from '../../components/inbox/mail/MailPhotoPager';
import QueryScreen from '../../components/layout/QueryScreen';

export default function MailPhotosScreen({ route }) {
  const { noticeId, pageIndex } = route.params;
  return (
    <QueryScreen query={useMailNotice(noticeId)}>
      {notice => <MailPhotoPager notice={notice} pageIndex={pageIndex} />}
    </QueryScreen>
  );
}
