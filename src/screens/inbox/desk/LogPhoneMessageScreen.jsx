import { useLogPhoneMessage } from '../../../api/inbox/phoneMessages';
import PhoneMessageForm from '../../../components/inbox/phoneMessages/PhoneMessageForm';

export default function LogPhoneMessageScreen({ route }) {
  const logCall = useLogPhoneMessage();
  return (
    <PhoneMessageForm
      initialMember={route.params?.member}
      saveMutation={logCall}
    />
  );
}
