import {
  useDeskMailNotice,
  useUpdateMailNotice,
} from '../../../api/inbox/deskMailNotices';
import MailForm from '../../../components/inbox/mail/MailForm';
import QueryScreen from '../../../components/layout/QueryScreen';

export default function EditMailScreen({ route }) {
  const { noticeId } = route.params;
  const updateNotice = useUpdateMailNotice(noticeId);
  return (
    <QueryScreen query={useDeskMailNotice(noticeId)}>
      {notice => <MailForm notice={notice} saveMutation={updateNotice} />}
    </QueryScreen>
  );
}
