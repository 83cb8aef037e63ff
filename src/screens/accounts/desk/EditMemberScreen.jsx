import { useUpdateMember } from '../../../api/accounts/deskMembers';
import AccountFields, {
  accountSchema,
} from '../../../components/accounts/members/AccountFields';
import MemberLoader from '../../../components/accounts/members/MemberLoader';
import FormScreen from '../../../components/layout/FormScreen';
import { useApiForm } from '../../../hooks/useApiForm';

export default function EditMemberScreen({ route }) {
  return (
    <MemberLoader memberId={route.params.memberId}>
      {member => <EditMemberForm member={member} />}
    </MemberLoader>
  );
}

function EditMemberForm({
  member: { id, email, name, company, role, version },
}) {
  const updateMember = useUpdateMember(id);
  const form = useApiForm({
    schema: accountSchema,
    defaultValues: { email, name, company, role },
    version,
    onSubmit: saveMember,
  });

  async function saveMember(values) {
    await updateMember.mutateAsync(values);
    return 'Changes saved';
  }

  return (
    <FormScreen form={form} submitTitle="Save changes">
      <AccountFields emailHint="A new address signs them out and gets an invitation." />
    </FormScreen>
  );
}
