import { useUpdateMailNotice } from '../../../api/inbox/deskMailNotices';
import MailForm from '../../../components/inbox/mail/MailForm';

export default function EditMailScreen({ route }) {
  const { notice } = route.params;
  const updateNotice = useUpdateMailNotice(notice.id);
  return (
    <MailForm
      notice={notice}
      initialMember={notice.member}
      saveMutation={updateNotice}
    />
  );
}
