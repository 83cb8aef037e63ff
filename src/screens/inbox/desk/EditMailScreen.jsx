import { useUpdateMailNotice } from '../../api/deskMailNotices';
import MailForm from '../../components/inbox/MailForm';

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
