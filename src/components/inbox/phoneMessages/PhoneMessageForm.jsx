import DoorClosed from 'lucide-react-native/icons/door-closed';
import Headset from 'lucide-react-native/icons/headset';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useCallContext } from '../../../api/inbox/deskPhoneMessages';
import { useApiForm } from '../../../hooks/useApiForm';
import { formatTime } from '../../../lib/dates';
import { describeInstructions } from '../../../lib/phoneMessages';
import {
  MAX_LONG_TEXT_LENGTH,
  buildOptionalText,
  buildRequiredText,
} from '../../../lib/validation';
import MemberField, { memberSchema } from '../../accounts/members/MemberField';
import FormScreen from '../../layout/FormScreen';
import RefreshError from '../../layout/RefreshError';
import Column from '../../ui/Column';
import NoteBox from '../../ui/NoteBox';
import TextField from '../../ui/TextField';
import NotificationsOffCallout from '../NotificationsOffCallout';
import { useLogSubmitTitle } from '../useLogSubmitTitle';

const schema = z.object({
  member: memberSchema,
  callerName: buildRequiredText('Enter who called'),
  callerNumber: buildOptionalText(),
  text: buildRequiredText('Enter the message', MAX_LONG_TEXT_LENGTH),
});

/** Logs a call, or edits `message` if one is given. */
export default function PhoneMessageForm({
  message,
  initialMember = message.member,
  saveMutation,
}) {
  const form = useApiForm({
    schema,
    defaultValues: {
      member: initialMember,
      callerName: message?.callerName ?? '',
      callerNumber: message?.callerNumber ?? '',
      text: message?.text ?? '',
    },
    version: message?.version,
    onSubmit: saveMessage,
  });
  const selectedMember = useWatch({ control: form.control, name: 'member' });
  const submitTitle = useLogSubmitTitle(form, message);

  async function saveMessage({ member, ...call }) {
    await saveMutation.mutateAsync({ memberId: member.id, ...call });
    return `Call ${message ? 'saved' : 'logged'} for ${member.name}`;
  }

  return (
    <FormScreen form={form} submitTitle={submitTitle}>
      <MemberField />
      <NotificationsOffCallout member={selectedMember} />
      {selectedMember && !message && (
        <CallContextNotes memberId={selectedMember.id} />
      )}
      <TextField
        name="callerName"
        label="Caller"
        autoCapitalize="words"
        nextField="callerNumber"
      />
      <TextField
        name="callerNumber"
        label="Number"
        optional
        inputMode="tel"
        nextField="text"
      />
      <TextField name="text" label="Message" multiline />
    </FormScreen>
  );
}

/** Where the member is and how they want their calls handled. Renders nothing if neither is known. */
function CallContextNotes({ memberId }) {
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
