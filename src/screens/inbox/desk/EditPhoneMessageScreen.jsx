import {
  useDeskPhoneMessage,
  useUpdatePhoneMessage,
} from '../../../api/inbox/deskPhoneMessages';
import PhoneMessageForm from '../../../components/inbox/phoneMessages/PhoneMessageForm';
import QueryScreen from '../../../components/layout/QueryScreen';

export default function EditPhoneMessageScreen({ route }) {
  const { messageId } = route.params;
  const updateMessage = useUpdatePhoneMessage(messageId);
  return (
    <QueryScreen query={useDeskPhoneMessage(messageId)}>
      {message => (
        <PhoneMessageForm message={message} saveMutation={updateMessage} />
      )}
    </QueryScreen>
  );
}
