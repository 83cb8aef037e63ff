import { useCallInstructions } from '../../api/inbox/callInstructions';
import CallInstructionsForm from '../../components/inbox/phoneMessages/CallInstructionsForm';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';

export default function CallInstructionsScreen() {
  const instructionsQuery = useCallInstructions();
  if (instructionsQuery.data)
    return <CallInstructionsForm instructions={instructionsQuery.data} />;
  return (
    <Screen>
      <QueryContent query={instructionsQuery} />
    </Screen>
  );
}
