import { z } from 'zod/v3';
import { useUpdateMember } from '../../../api/accounts/deskMembers';
import EffectPreview from '../../../components/accounts/charges/EffectPreview';
import { useChangePrice } from '../../../components/accounts/charges/useChangePrice';
import MemberHeader from '../../../components/accounts/members/MemberHeader';
import MemberLoader from '../../../components/accounts/members/MemberLoader';
import FormScreen from '../../../components/layout/FormScreen';
import ClearableDateField from '../../../components/ui/ClearableDateField';
import PlanField from '../../../components/usage/PlanField';
import { useApiForm } from '../../../hooks/useApiForm';
import { useValidValues } from '../../../hooks/useValidValues';
import { buildRequiredChoice } from '../../../lib/validation';

/** `isRetry` accepts the current plan, which an attempt whose response was lost may have set. */
function buildSchema(member, { isRetry }) {
  return z
    .object({
      planId: buildRequiredChoice('Choose a plan'),
      planStartDate: z.string().nullable(),
    })
    .refine(
      ({ planId, planStartDate }) =>
        isRetry || planId !== member.planId || planStartDate,
      { path: ['planId'], message: 'Choose another plan, or a start date' },
    );
}

export default function ChangePlanScreen({ route }) {
  return (
    <MemberLoader memberId={route.params.memberId}>
      {member => <ChangePlanForm member={member} />}
    </MemberLoader>
  );
}

function ChangePlanForm({ member }) {
  const updateMember = useUpdateMember(member.id);
  const schema = buildSchema(member, { isRetry: updateMember.isError });
  const form = useApiForm({
    schema,
    defaultValues: { planId: member.planId, planStartDate: null },
    version: member.version,
    onSubmit: savePlan,
  });
  const price = useChangePrice(form, {
    kind: 'memberUpdate',
    id: member.id,
    data: useValidValues(form, schema),
  });

  async function savePlan(values) {
    await updateMember.mutateAsync(values);
    return 'Plan saved';
  }

  return (
    <FormScreen form={form} submitTitle="Save plan" price={price}>
      <MemberHeader member={member} />
      <PlanField member={member} />
      <ClearableDateField
        name="planStartDate"
        label="Start date"
        optional
        placeholder="First month not yet invoiced"
        hint="Part of a month is charged by the day. The same plan with a date applies its current price from then."
        clearTitle="Clear start date"
      />
      <EffectPreview price={price} />
    </FormScreen>
  );
}
