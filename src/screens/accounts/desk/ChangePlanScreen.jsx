import { z } from 'zod/v3';
import { useUpdateMember } from '../../../api/accounts/deskMembers';
import MemberHeader from '../../../components/accounts/members/MemberHeader';
import MemberLoader from '../../../components/accounts/members/MemberLoader';
import FormScreen from '../../../components/layout/FormScreen';
import Callout from '../../../components/ui/Callout';
import PlanField from '../../../components/usage/PlanField';
import { useApiForm } from '../../../hooks/useApiForm';
import { useToday } from '../../../hooks/useCenterTime';
import { formatMonthName } from '../../../lib/dates';
import { buildRequiredChoice } from '../../../lib/validation';

const schema = z.object({ planId: buildRequiredChoice('Choose a plan') });

export default function ChangePlanScreen({ route }) {
  return (
    <MemberLoader memberId={route.params.memberId}>
      {member => <ChangePlanForm member={member} />}
    </MemberLoader>
  );
}

function ChangePlanForm({ member }) {
  const today = useToday();
  const updateMember = useUpdateMember(member.id);
  const form = useApiForm({
    schema,
    defaultValues: { planId: member.planId },
    version: member.version,
    onSubmit: savePlan,
  });

  async function savePlan(values) {
    await updateMember.mutateAsync(values);
    return 'Plan saved';
  }

  return (
    <FormScreen form={form} submitTitle="Save plan">
      <MemberHeader member={member} />
      <PlanField required />
      <Callout
        tone="info"
        message={`The new plan covers all of ${formatMonthName(today)} onward. Earlier months and invoices already issued don't change.`}
      />
    </FormScreen>
  );
}
