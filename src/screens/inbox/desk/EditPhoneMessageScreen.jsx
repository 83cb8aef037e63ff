import { useUpdatePhoneMessage } from '../../../api/inbox/phoneMessages';
import PhoneMessageForm from '../../../components/inbox/phoneMessages/PhoneMessageForm';

export default function EditPhoneMessageScreen({ route }) {
  const { message } = route.params;
  const updateMessage = useUpdatePhoneMessage(message.id);
  return (
    <PhoneMessageForm
      message={message}
      initialMember={message.member}
      saveMutation={updateMessage}
    />
  );
}
