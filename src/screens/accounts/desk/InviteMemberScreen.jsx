import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useInviteMember } from '../../../api/accounts/deskMembers';
import EffectPreview from '../../../components/accounts/charges/EffectPreview';
import { useChangePrice } from '../../../components/accounts/charges/useChangePrice';
import CompanyLoader from '../../../components/accounts/companies/CompanyLoader';
import CompanyNameField from '../../../components/accounts/companies/CompanyNameField';
import AccountFields, {
  accountSchema,
} from '../../../components/accounts/members/AccountFields';
import FormScreen from '../../../components/layout/FormScreen';
import DateField from '../../../components/ui/DateField';
import SwitchField from '../../../components/ui/SwitchField';
import PlanField from '../../../components/usage/PlanField';
import { useApiForm } from '../../../hooks/useApiForm';
import { useToday } from '../../../hooks/useCenterTime';
import { useHasPermission } from '../../../hooks/usePermissions';
import { getMonthPeriod } from '../../../lib/dates';
import { buildOptionalText } from '../../../lib/validation';

const schema = accountSchema.extend({
  company: buildOptionalText(),
  existingCompany: z.object({ id: z.string() }).nullable(),
  planId: z.string().nullable(),
  startDate: z.string(),
  staysOpen: z.boolean(),
});

export default function InviteMemberScreen({ route }) {
  const companyId = route.params?.companyId;
  const today = useToday();
  const [lastInvitation, setLastInvitation] = useState(null);
  return (
    <CompanyLoader companyId={companyId}>
      {company => (
        <InvitationForm
          // Each colleague gets a new form, scrolled to the top.
          key={lastInvitation?.memberId}
          defaultValues={{
            company: '',
            existingCompany: company && { id: company.id, name: company.name },
            email: '',
            name: '',
            phone: '',
            planId: null,
            startDate: today,
            staysOpen: false,
            ...lastInvitation?.keptValues,
          }}
          onContinue={setLastInvitation}
        />
      )}
    </CompanyLoader>
  );
}

/** With `staysOpen` on, a sent invitation calls `onContinue` with `{ memberId, keptValues }`. */
function InvitationForm({ defaultValues, onContinue }) {
  const navigation = useNavigation();
  const inviteMember = useInviteMember();
  const hasBilling = useHasPermission('billing');
  const { periodStart: monthStart } = getMonthPeriod(useToday());
  const continuationRef = useRef(null);
  const form = useApiForm({
    schema,
    defaultValues,
    onSubmit: sendInvitation,
    onSuccess: () =>
      continuationRef.current
        ? onContinue(continuationRef.current)
        : navigation.goBack(),
  });
  const [selectedCompany, planId, startDate] = useWatch({
    control: form.control,
    name: ['existingCompany', 'planId', 'startDate'],
  });
  const price = useChangePrice(form, {
    kind: 'invitation',
    data: planId && { companyId: selectedCompany?.id, planId, startDate },
  });

  async function sendInvitation({
    company,
    existingCompany,
    staysOpen,
    ...invitation
  }) {
    const member = await inviteMember.mutateAsync({
      ...invitation,
      ...(existingCompany ? { companyId: existingCompany.id } : { company }),
    });
    if (staysOpen)
      continuationRef.current = {
        memberId: member.id,
        keptValues: {
          existingCompany: { id: member.companyId, name: member.company },
          startDate: invitation.startDate,
          staysOpen,
        },
      };
    return `${invitation.name} is invited`;
  }

  return (
    <FormScreen form={form} submitTitle="Send invitation" price={price}>
      <CompanyNameField
        label="Company"
        emptyHint="Without one, they are invoiced in their own name."
        optional
        nextField="email"
      />
      <AccountFields emailHint="They sign in with this address." />
      <PlanField />
      {planId && (
        <DateField
          name="startDate"
          label="Start date"
          minDate={hasBilling ? undefined : monthStart}
          hint="Part of a month is charged by the day."
        />
      )}
      <EffectPreview price={price} />
      {hasBilling && (
        <SwitchField
          name="staysOpen"
          label="Invite a colleague next"
          describeValue={() =>
            'Keeps the company and start date for the next person'
          }
        />
      )}
    </FormScreen>
  );
}
