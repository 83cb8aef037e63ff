import { useLogMail } from '../../../api/inbox/deskMailNotices';
import MailForm from '../../../components/inbox/mail/MailForm';

export default function LogMailScreen({ route }) {
  const logMail = useLogMail();
  return (
    <MailForm initialMember={route.params?.member} saveMutation={logMail} />
  );
}
