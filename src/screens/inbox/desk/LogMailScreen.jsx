import { useLogMail } from '../../api/deskMailNotices';
import MailForm from '../../components/inbox/MailForm';

export default function LogMailScreen({ route }) {
  const logMail = useLogMail();
  return (
    <MailForm initialMember={route.params?.member} saveMutation={logMail} />
  );
}
