import { z } from 'zod/v3';
import { useUpdateMember } from '../../../api/accounts/deskMembers';
import EffectPreview from '../../../components/accounts/charges/EffectPreview';
import { useChangePrice } from '../../../components/accounts/charges/useChangePrice';
import CompanyField from '../../../components/accounts/companies/CompanyField';
import MemberHeader from '../../../components/accounts/members/MemberHeader';
import MemberLoader from '../../../components/accounts/members/MemberLoader';
import FormScreen from '../../../components/layout/FormScreen';
import Callout from '../../../components/ui/Callout';
import { useApiForm } from '../../../hooks/useApiForm';
import { useValidValues } from '../../../hooks/useValidValues';
import { buildRequiredChoice } from '../../../lib/validation';

function buildSchema(member) {
  return z
    .object({
      company: buildRequiredChoice('Choose a company').refine(
        company => company?.id !== member.companyId,
        'They are already in this company',
      ),
    })
    .transform(({ company }) => ({ companyId: company.id }));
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
  const schema = buildSchema(member);
  const form = useApiForm({
    schema,
    defaultValues: { company: null },
    version: member.version,
    onSubmit: moveMember,
  });
  const price = useChangePrice({
    kind: 'memberUpdate',
    id: member.id,
    data: useValidValues(form, schema),
  });

  async function moveMember(values) {
    const { name, company } = await updateMember.mutateAsync(values);
    return `${name} moved to ${company}`;
  }

  return (
    <FormScreen form={form} submitTitle="Move member" price={price}>
      <MemberHeader member={member} />
      <CompanyField label="Move to" />
      <Callout
        tone="info"
        message={`Their plan and upcoming bookings move from today. Earlier usage, issued invoices and any credit stay with ${member.company}.`}
      />
      {member.isBillingContact && (
        <Callout
          tone="warning"
          message={`They stop being a billing contact. Check that someone else gets the invoices of ${member.company}.`}
        />
      )}
      <EffectPreview price={price} />
    </FormScreen>
  );
}
