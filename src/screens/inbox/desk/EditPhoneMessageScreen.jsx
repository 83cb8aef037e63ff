import { useUpdatePhoneMessage } from '../../api/phoneMessages';
import CallForm from '../../components/inbox/CallForm';

export default function EditCallScreen({ route }) {
  const { message } = route.params;
  const updateMessage = useUpdatePhoneMessage(message.id);
  return (
    <CallForm
      message={message}
      initialMember={message.member}
      saveMutation={updateMessage}
    />
  );
}
