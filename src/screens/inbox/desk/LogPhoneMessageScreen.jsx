import { useLogPhoneMessage } from '../../../api/inbox/deskPhoneMessages';
import MemberLoader from '../../../components/accounts/members/MemberLoader';
import PhoneMessageForm from '../../../components/inbox/phoneMessages/PhoneMessageForm';

export default function LogPhoneMessageScreen({ route }) {
  const logMessage = useLogPhoneMessage();
  return (
    <MemberLoader memberId={route.params?.memberId}>
      {member => (
        <PhoneMessageForm initialMember={member} saveMutation={logMessage} />
      )}
    </MemberLoader>
  );
}
