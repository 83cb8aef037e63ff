import { z } from 'zod/v3';
import { useLogCall } from '../../api/phoneMessages';
import MemberField, { memberSchema } from '../../components/desk/MemberField';
import { useNotifyTitle } from '../../components/desk/useNotifyTitle';
import FormScreen from '../../components/layout/FormScreen';
import TextField from '../../components/ui/TextField';
import { showSuccessToast } from '../../components/ui/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import {
  buildOptionalText,
  buildRequiredText,
  MAX_TEXT_LENGTH,
} from '../../lib/validation';

const schema = z.object({
  member: memberSchema,
  callerName: buildRequiredText('Enter who called'),
  callerNumber: buildOptionalText(),
  text: buildRequiredText('Enter the message', MAX_TEXT_LENGTH),
});

export default function LogCallScreen({ navigation }) {
  const logCall = useLogCall();
  const form = useApiForm({
    schema,
    defaultValues: { member: null, callerName: '', callerNumber: '', text: '' },
    onSubmit: saveCall,
  });
  const submitTitle = useNotifyTitle(form);

  async function saveCall({ member, ...call }) {
    await logCall.mutateAsync({ memberId: member.id, ...call });
    showSuccessToast(`Call logged for ${member.name}`);
    navigation.goBack();
  }

  return (
    <FormScreen form={form} submitTitle={submitTitle}>
      <MemberField />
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
