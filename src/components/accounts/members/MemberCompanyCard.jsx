import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useUpdateMember } from '../../../api/accounts/deskMembers';
import { showErrorToast } from '../../../hooks/toasts';
import { useWrite } from '../../../hooks/useWrite';
import { getFirstName } from '../../../lib/text';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import SwitchRow from '../../ui/SwitchRow';
import { useAccountRights } from '../staff/useAccountRights';

export default function MemberCompanyCard({ member }) {
  const navigation = useNavigation();
  const { canManage } = useAccountRights(member);
  return (
    <RowGroup>
      <ListRow
        icon={Building2}
        title="Company page"
        subtitle={member.company}
        onPress={() =>
          navigation.navigate('DeskCompany', { companyId: member.companyId })
        }
      />
      {canManage && <BillingContactSwitch member={member} />}
    </RowGroup>
  );
}

/** The switch moves at once, and moves back if the save fails. */
function BillingContactSwitch({ member }) {
  const { mutateAsync, isPending, variables } = useUpdateMember(member.id);
  const { startWrite } = useWrite();

  function saveBillingContact(isBillingContact) {
    startWrite({
      title: 'Change billing contact',
      send: () => mutateAsync({ isBillingContact }),
      successMessage: `${getFirstName(member.name)} is ${isBillingContact ? 'now' : 'no longer'} a billing contact`,
      undo: () => mutateAsync({ isBillingContact: !isBillingContact }),
      onError: showErrorToast,
    });
  }

  return (
    <SwitchRow
      icon={ReceiptText}
      title="Billing contact"
      subtitle="Sees and pays the company's invoices"
      value={(isPending ? variables : member).isBillingContact}
      disabled={isPending}
      requiresConnection
      onChange={saveBillingContact}
    />
  );
}
