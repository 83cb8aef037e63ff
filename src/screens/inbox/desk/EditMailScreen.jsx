import { useDeskMailNotice } from '../../../api/inbox/deskMailNotices';
import MailForm from '../../../components/inbox/mail/MailForm';
import QueryScreen from '../../../components/layout/QueryScreen';

export default function EditMailScreen({ route }) {
  return (
    <QueryScreen query={useDeskMailNotice(route.params.noticeId)}>
      {notice => <MailForm notice={notice} />}
    </QueryScreen>
  );
}
