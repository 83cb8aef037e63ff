import { useDeskMailNotice } from '../../../api/inbox/deskMailNotices';
import MailPhotoPager from '../../../components/inbox/mail/MailPhotoPager';
import QueryScreen from '../../../components/layout/QueryScreen';

export default function DeskMailPhotosScreen({ route }) {
  const { noticeId, pageIndex } = route.params;
  return (
    <QueryScreen query={useDeskMailNotice(noticeId)}>
      {notice => <MailPhotoPager notice={notice} pageIndex={pageIndex} />}
    </QueryScreen>
  );
}
