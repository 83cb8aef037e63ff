import { useCallInstructions } from '../../api/inbox/callInstructions';
import CallInstructionsForm from '../../components/inbox/phoneMessages/CallInstructionsForm';
import QueryScreen from '../../components/layout/QueryScreen';

export default function CallInstructionsScreen() {
  return (
    <QueryScreen query={useCallInstructions()}>
      {instructions => <CallInstructionsForm instructions={instructions} />}
    </QueryScreen>
  );
}
