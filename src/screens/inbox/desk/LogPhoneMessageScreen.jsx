import { useLogCall } from '../../api/phoneMessages';
import CallForm from '../../components/inbox/CallForm';

export default function LogCallScreen({ route }) {
  const logCall = useLogCall();
  return (
    <CallForm initialMember={route.params?.member} saveMutation={logCall} />
  );
}
