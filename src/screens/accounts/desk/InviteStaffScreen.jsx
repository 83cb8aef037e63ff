import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useInviteMember } from '../../../api/accounts/deskMembers';
import { useCenter, useCurrentMember } from '../../../api/dashboards/home';
import AccountFields, {
  accountSchema,
} from '../../../components/accounts/members/AccountFields';
import StaffLevelField from '../../../components/accounts/staff/StaffLevelField';
import {
  STAFF_LEVELS,
  buildRights,
  getStaffLevel,
} from '../../../components/accounts/staff/staffLevels';
import FormScreen from '../../../components/layout/FormScreen';
import { useApiForm } from '../../../hooks/useApiForm';

const schema = accountSchema.extend({ level: z.string() });

export default function InviteStaffScreen() {
  const center = useCenter();
  const admin = useCurrentMember();
  const inviteMember = useInviteMember();
  const form = useApiForm({
    schema,
    defaultValues: { email: '', name: '', phone: '', level: 'billing' },
    onSubmit: sendInvitation,
  });
  const selectedLevel = useWatch({ control: form.control, name: 'level' });
  const { noun } = getStaffLevel(buildRights(selectedLevel));

  async function sendInvitation({ level, ...account }) {
    // An admin can belong to a client's company, which new staff must not join.
    const company =
      admin.company === center.name
        ? { companyId: admin.companyId }
        : { company: center.name };
    await inviteMember.mutateAsync({
      ...account,
      ...company,
      ...buildRights(level),
    });
    return `${account.name} is invited`;
  }

  return (
    <FormScreen form={form} submitTitle={`Invite as ${noun}`}>
      <AccountFields emailHint="They sign in with this address." />
      <StaffLevelField
        levels={STAFF_LEVELS}
        hint="Already a member? Choose Staff rights on their page instead."
      />
    </FormScreen>
  );
}
