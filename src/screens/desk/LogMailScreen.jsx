import { z } from 'zod/v3';
import { useLogMail } from '../../api/mailNotices';
import MemberField, { memberSchema } from '../../components/desk/MemberField';
import { useNotifyTitle } from '../../components/desk/useNotifyTitle';
import { MAIL_TYPES } from '../../components/inbox/mailLabels';
import FormScreen from '../../components/layout/FormScreen';
import ChoiceField from '../../components/ui/ChoiceField';
import TextField from '../../components/ui/TextField';
import { showSuccessToast } from '../../components/ui/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { buildOptionalText } from '../../lib/validation';

const TYPE_OPTIONS = Object.entries(MAIL_TYPES).map(([value, mailType]) => ({
  value,
  ...mailType,
}));

const schema = z.object({
  member: memberSchema,
  type: z.string(),
  sender: buildOptionalText(),
});

export default function LogMailScreen({ navigation }) {
  const logMail = useLogMail();
  const form = useApiForm({
    schema,
    defaultValues: { member: null, type: 'letter', sender: '' },
    onSubmit: saveMail,
  });
  const submitTitle = useNotifyTitle(form);

  async function saveMail({ member, ...mail }) {
    await logMail.mutateAsync({ memberId: member.id, ...mail });
    showSuccessToast(`Mail logged for ${member.name}`);
    navigation.goBack();
  }

  return (
    <FormScreen form={form} submitTitle={submitTitle}>
      <MemberField />
      <ChoiceField name="type" label="Type" options={TYPE_OPTIONS} />
      <TextField
        name="sender"
        label="Sender"
        optional
        autoCapitalize="words"
        returnKeyType="done"
      />
    </FormScreen>
  );
}
