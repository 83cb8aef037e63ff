import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useApiForm } from '../../../hooks/useApiForm';
import {
  MAX_LONG_TEXT_LENGTH,
  buildOptionalText,
  buildRequiredText,
} from '../../../lib/validation';
import MemberField, { memberSchema } from '../../accounts/members/MemberField';
import FormScreen from '../../layout/FormScreen';
import TextField from '../../ui/TextField';
import { showSuccessToast } from '../../ui/Toast';
import { useLogSubmitTitle } from '../useLogSubmitTitle';
import CallContextNotes from './CallContextNotes';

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
    onSubmit: saveMessage,
  });
  const selectedMember = useWatch({ control: form.control, name: 'member' });
  const submitTitle = useLogSubmitTitle(form, message);

  async function saveMessage({ member, ...call }) {
    await saveMutation.mutateAsync({ memberId: member.id, ...call });
    showSuccessToast(`Call ${message ? 'saved' : 'logged'} for ${member.name}`);
    form.closeScreen();
  }

  return (
    <FormScreen form={form} submitTitle={submitTitle}>
      <MemberField />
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
