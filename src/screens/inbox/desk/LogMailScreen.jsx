import { useLogMail } from '../../../api/inbox/deskMailNotices';
import MemberLoader from '../../../components/accounts/members/MemberLoader';
import MailForm from '../../../components/inbox/mail/MailForm';

export default function LogMailScreen({ route }) {
  const logMail = useLogMail();
  return (
    <MemberLoader memberId={route.params?.memberId}>
      {member => <MailForm initialMember={member} saveMutation={logMail} />}
    </MemberLoader>
  );
}
