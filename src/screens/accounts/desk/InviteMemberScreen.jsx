import { z } from 'zod/v3';
import { useInviteMember } from '../../../api/accounts/deskMembers';
import { useCenter } from '../../../api/dashboards/home';
import AccountFields, {
  accountSchema,
} from '../../../components/accounts/members/AccountFields';
import FormScreen from '../../../components/layout/FormScreen';
import PlanField from '../../../components/usage/PlanField';
import { useApiForm } from '../../../hooks/useApiForm';

const schema = accountSchema.extend({ planId: z.string().nullable() });

export default function InviteMemberScreen({ route }) {
  const role = route.params?.role ?? 'member';
  const center = useCenter();
  const inviteMember = useInviteMember();
  const company = role === 'staff' ? center.name : '';
  const form = useApiForm({
    schema,
    defaultValues: { email: '', name: '', company, role, planId: null },
    onSubmit: sendInvitation,
  });

  async function sendInvitation(invitation) {
    await inviteMember.mutateAsync(invitation);
    return `${invitation.name} is invited`;
  }

  return (
    <FormScreen form={form} submitTitle="Send invitation">
      <AccountFields emailHint="They sign in with this address." />
      <PlanField />
    </FormScreen>
  );
}
