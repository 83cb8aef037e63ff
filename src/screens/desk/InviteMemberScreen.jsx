import { z } from 'zod/v3';
import { useInviteMember } from '../../api/deskMembers';
import PlanField from '../../components/desk/PlanField';
import FormScreen from '../../components/layout/FormScreen';
import TextField, { EMAIL_INPUT_PROPS } from '../../components/ui/TextField';
import { showSuccessToast } from '../../components/ui/Toast';
import { useApiForm } from '../../hooks/useApiForm';
import { buildRequiredText, emailSchema } from '../../lib/validation';

const schema = z.object({
  email: emailSchema,
  name: buildRequiredText('Enter their name'),
  company: buildRequiredText('Enter their company'),
  planId: z.string().nullable(),
});

export default function InviteMemberScreen({ navigation }) {
  const inviteMember = useInviteMember();
  const form = useApiForm({
    schema,
    defaultValues: { email: '', name: '', company: '', planId: null },
    onSubmit: sendInvitation,
  });

  async function sendInvitation(invitation) {
    await inviteMember.mutateAsync(invitation);
    showSuccessToast(`${invitation.name} is invited`);
    navigation.goBack();
  }

  return (
    <FormScreen form={form} submitTitle="Send invitation">
      <TextField
        name="email"
        label="E-mail"
        hint="They sign in with this address."
        {...EMAIL_INPUT_PROPS}
        nextField="name"
      />
      <TextField
        name="name"
        label="Name"
        autoCapitalize="words"
        nextField="company"
      />
      <TextField
        name="company"
        label="Company"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <PlanField />
    </FormScreen>
  );
}
