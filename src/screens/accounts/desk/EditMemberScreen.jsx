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
import { useApiForm } from '../../../hooks/useApiForm';

/** Outputs a `code` only for an address of which `requiresCode` is true. */
function buildSchema(requiresCode) {
  return accountSchema
    .extend({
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
  const { id, email, name, phone, version } = member;
  const { canManage } = useAccountRights(member);
  const updateMember = useUpdateMember(id);
  const isOwnAccount = useCurrentMember().id === id;
  const form = useApiForm({
    schema: buildSchema(newEmail => isOwnAccount && newEmail !== email),
    defaultValues: { email, name, phone: phone ?? '', code: '' },
    version,
    onSubmit: saveMember,
  });

  async function saveMember(values) {
    await updateMember.mutateAsync(values);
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
    </FormScreen>
  );
}
