import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useApiForm } from '../../hooks/useApiForm';
import {
  buildOptionalText,
  buildRequiredText,
  MAX_TEXT_LENGTH,
} from '../../lib/validation';
import MemberField, { memberSchema } from '../desk/MemberField';
import FormScreen from '../layout/FormScreen';
import TextField from '../ui/TextField';
import { showSuccessToast } from '../ui/Toast';
import CallContextNotes from './CallContextNotes';
import { useNoticeSubmitTitle } from './useNoticeSubmitTitle';

const schema = z.object({
  member: memberSchema,
  callerName: buildRequiredText('Enter who called'),
  callerNumber: buildOptionalText(),
  text: buildRequiredText('Enter the message', MAX_TEXT_LENGTH),
});

/** Logs a call, or edits `message` if one is given. */
export default function CallForm({
  message,
  initialMember = null,
  saveMutation,
}) {
  const navigation = useNavigation();
  const form = useApiForm({
    schema,
    defaultValues: {
      member: initialMember,
      callerName: message?.callerName ?? '',
      callerNumber: message?.callerNumber ?? '',
      text: message?.text ?? '',
    },
    onSubmit: saveCall,
  });
  const selectedMember = useWatch({ control: form.control, name: 'member' });
  const submitTitle = useNoticeSubmitTitle(form, message);

  async function saveCall({ member, ...call }) {
    await saveMutation.mutateAsync({ memberId: member.id, ...call });
    showSuccessToast(`Call ${message ? 'saved' : 'logged'} for ${member.name}`);
    navigation.goBack();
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
