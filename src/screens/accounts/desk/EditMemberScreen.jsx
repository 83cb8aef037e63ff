import { z } from 'zod/v3';
import { useUpdateMember } from '../../../api/accounts/deskMembers';
import { useCurrentMember } from '../../../api/dashboards/home';
import AccountFields, {
  accountSchema,
} from '../../../components/accounts/members/AccountFields';
import EmailCodeField from '../../../components/accounts/members/EmailCodeField';
import MemberLoader from '../../../components/accounts/members/MemberLoader';
import { useAccountRights } from '../../../components/accounts/staff/useAccountRights';
import { CODE_LENGTH } from '../../../components/auth/CodeField';
import FormScreen from '../../../components/layout/FormScreen';
import TextField from '../../../components/ui/TextField';
import { useApiForm } from '../../../hooks/useApiForm';
import { buildRequiredText } from '../../../lib/validation';

/** Outputs a `code` only for an address of which `requiresCode` is true. */
function buildSchema(requiresCode) {
  return accountSchema
    .extend({
      company: buildRequiredText('Enter their company'),
      code: z.string().transform(text => text.replace(/\D/g, '')),
    })
    .refine(
      ({ email, code }) => !requiresCode(email) || code.length === CODE_LENGTH,
      {
        path: ['code'],
        message: 'Enter the 6-digit code',
      },
    )
    .transform(({ code, ...account }) =>
      requiresCode(account.email) ? { ...account, code } : account,
    );
}

export default function EditMemberScreen({ route }) {
  return (
    <MemberLoader memberId={route.params.memberId}>
      {member => <EditMemberForm member={member} />}
    </MemberLoader>
  );
}

function EditMemberForm({ member }) {
  const { id, email, name, phone, company, version } = member;
  const { canManage } = useAccountRights(member);
  const updateMember = useUpdateMember(id);
  const isOwnAccount = useCurrentMember().id === id;
  const form = useApiForm({
    schema: buildSchema(newEmail => isOwnAccount && newEmail !== email),
    defaultValues: { email, name, phone: phone ?? '', company, code: '' },
    version,
    onSubmit: saveMember,
  });

  async function saveMember(values) {
    // The member's version does not cover `company`, so an unedited value could undo a rename.
    const isRenamed = form.getFieldState('company').isDirty;
    await updateMember.mutateAsync({
      ...values,
      company: isRenamed ? values.company : undefined,
    });
    return 'Changes saved';
  }

  return (
    <FormScreen form={form} submitTitle="Save changes">
      {isOwnAccount ? (
        <AccountFields emailHint="You confirm a new address with a code sent to it.">
          <EmailCodeField savedEmail={email} />
        </AccountFields>
      ) : (
        <AccountFields
          showsEmail={canManage}
          emailHint="A new address signs them out and gets an invitation."
        />
      )}
      {canManage && (
        <TextField
          name="company"
          label="Company"
          hint="Changing this renames the company for everyone in it. To move only this person, use Move on their page."
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
    </FormScreen>
  );
}
