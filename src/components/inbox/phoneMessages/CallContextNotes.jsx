import DoorClosed from 'lucide-react-native/icons/door-closed';
import Headset from 'lucide-react-native/icons/headset';
import { useCallContext } from '../../../api/inbox/deskPhoneMessages';
import { formatTime } from '../../../lib/dates';
import { describeInstructions } from '../../../lib/phoneMessages';
import RefreshError from '../../layout/RefreshError';
import Column from '../../ui/Column';
import NoteBox from '../../ui/NoteBox';

/** Where the member is and how they want their calls handled. Renders nothing if neither is known. */
export default function CallContextNotes({ memberId }) {
  const contextQuery = useCallContext(memberId);
  const { instructions, location } = contextQuery.data ?? {};
  if (!location && !instructions?.text)
    return (
      <RefreshError
        query={contextQuery}
        title="We couldn't load their instructions"
      />
    );
  return (
    <Column gap="sm">
      {location && (
        <NoteBox
          icon={DoorClosed}
          tone="warning"
          label={`In ${location.roomName} until ${formatTime(location.until)}`}
        />
      )}
      {instructions.text && (
        <NoteBox
          icon={Headset}
          label={describeInstructions(instructions)}
          text={instructions.text}
        />
      )}
    </Column>
  );
}
