import { useUpdateMember } from '../../../api/accounts/deskMembers';
import AccountFields, {
  accountSchema,
} from '../../../components/accounts/members/AccountFields';
import FormScreen from '../../../components/layout/FormScreen';
import { showSuccessToast } from '../../../components/ui/Toast';
import { useApiForm } from '../../../hooks/useApiForm';
import { pickDirtyValues } from '../../../lib/dirtyValues';

export default function EditMemberScreen({ navigation, route }) {
  const { id, email, name, company, role } = route.params.member;
  const updateMember = useUpdateMember(id);
  const form = useApiForm({
    schema: accountSchema,
    defaultValues: { email, name, company, role },
    onSubmit: saveMember,
  });

  async function saveMember(values) {
    await updateMember.mutateAsync(pickDirtyValues(form, values));
    showSuccessToast('Changes saved');
    navigation.goBack();
  }

  return (
    <FormScreen form={form} submitTitle="Save changes">
      <AccountFields emailHint="A new address signs them out and gets an invitation." />
    </FormScreen>
  );
}
