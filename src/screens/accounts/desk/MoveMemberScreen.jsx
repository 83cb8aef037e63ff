import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useCompany } from '../../../api/accounts/deskCompanies';
import { useUpdateMember } from '../../../api/accounts/deskMembers';
import EffectPreview from '../../../components/accounts/charges/EffectPreview';
import { useChangePrice } from '../../../components/accounts/charges/useChangePrice';
import CompanyNameField from '../../../components/accounts/companies/CompanyNameField';
import MemberHeader from '../../../components/accounts/members/MemberHeader';
import MemberLoader from '../../../components/accounts/members/MemberLoader';
import FormScreen from '../../../components/layout/FormScreen';
import Callout from '../../../components/ui/Callout';
import { useApiForm } from '../../../hooks/useApiForm';
import { useValidValues } from '../../../hooks/useValidValues';
import { buildOptionalText } from '../../../lib/validation';

/** The name of the member's own company means that company, so that a retry creates no second one. */
function buildMove(member, { company, existingCompany }) {
  if (existingCompany) return { companyId: existingCompany.id };
  return company === member.company
    ? { companyId: member.companyId }
    : { newCompany: company };
}

/** `isRetry` accepts the current company, which an attempt whose response was lost may have set. */
function buildSchema(member, { isRetry }) {
  return z
    .object({
      company: buildOptionalText(),
      existingCompany: z.object({ id: z.string() }).nullable(),
    })
    .refine(({ company, existingCompany }) => company || existingCompany, {
      path: ['company'],
      message: "Enter the company's name",
    })
    .transform(values => buildMove(member, values))
    .refine(({ companyId }) => isRetry || companyId !== member.companyId, {
      path: ['company'],
      message: 'They are already in this company',
    });
}

export default function MoveMemberScreen({ route }) {
  return (
    <MemberLoader memberId={route.params.memberId}>
      {member => <MoveMemberForm member={member} />}
    </MemberLoader>
  );
}

function MoveMemberForm({ member }) {
  const updateMember = useUpdateMember(member.id);
  const schema = buildSchema(member, { isRetry: updateMember.isError });
  const form = useApiForm({
    schema,
    defaultValues: { company: '', existingCompany: null },
    version: member.version,
    onSubmit: moveMember,
  });
  const existingCompany = useWatch({
    control: form.control,
    name: 'existingCompany',
  });
  const price = useChangePrice(form, {
    kind: 'memberUpdate',
    id: member.id,
    data: useValidValues(form, schema),
  });

  async function moveMember(values) {
    const { name, company } = await updateMember.mutateAsync(values);
    return `${name} moved to ${company}`;
  }

  return (
    <FormScreen
      form={form}
      submitTitle={existingCompany ? 'Move member' : 'Move to a new company'}
      price={price}
    >
      <MemberHeader member={member} />
      <CompanyNameField
        label="Move to"
        emptyHint="Find a company, or name a new one."
        returnKeyType="done"
      />
      <Callout
        tone="info"
        message={`Their plan and upcoming bookings move from today. Earlier usage, monthly items, issued invoices and any credit stay with ${member.company}.`}
      />
      {member.isBillingContact && <LastContactCallout member={member} />}
      <EffectPreview price={price} />
    </FormScreen>
  );
}

/** Says who gets the old company's invoices, if no other billing contact does. */
function LastContactCallout({ member }) {
  const company = useCompany(member.companyId).data;
  if (!company) return null;
  const colleagues = company.members.filter(
    ({ id, active }) => active && id !== member.id,
  );
  if (colleagues.some(colleague => colleague.isBillingContact)) return null;
  return (
    <Callout
      tone="warning"
      title={`${company.name} loses its only billing contact`}
      message={
        colleagues.length > 0
          ? "Switch on Billing contact on a colleague's page, so that someone can see and pay its invoices."
          : `Nobody can pay its invoices in the app. Anything left to settle is e-mailed to ${company.billingEmail ?? member.email}.`
      }
    />
  );
}
