import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useUpdateMember } from '../../../api/accounts/deskMembers';
import { useCenter } from '../../../api/dashboards/home';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import { formatCount } from '../../../lib/text';
import ScreenMenu from '../../layout/ScreenMenu';
import EffectConfirmation from '../charges/EffectConfirmation';

const MOVE_ACTION = {
  title: 'Move to another company',
  icon: ArrowRightLeft,
  routeName: 'MoveMember',
};

function describeDeactivation(
  { planId, futureBookingCount, company, balance },
  currency,
) {
  return [
    'They are signed out, and can no longer book or pay in the app.',
    planId && 'Their plan ends with this month at the latest.',
    futureBookingCount > 0 &&
      `This cancels ${formatCount(futureBookingCount, 'upcoming booking')}.`,
    isPositiveAmount(balance)
      ? `${company} still owes ${formatMoney(balance, currency)}.`
      : 'Issued invoices stay.',
  ]
    .filter(Boolean)
    .join(' ');
}

export default function MemberMenu({ overview }) {
  const activationAction = useActivationAction(overview);
  return (
    <ScreenMenu
      title={overview.name}
      actions={[MOVE_ACTION, activationAction]}
      params={{ memberId: overview.id }}
    />
  );
}

function useActivationAction(overview) {
  const { currency } = useCenter();
  const { id, name, active, version } = overview;
  const verb = active ? 'Deactivate' : 'Reactivate';
  const confirmation = {
    message: active
      ? describeDeactivation(overview, currency)
      : 'They can sign in again, and any fees that ended with their deactivation resume.',
    change: { kind: 'memberUpdate', id, data: { active: !active } },
    mutation: useUpdateMember(id),
    variables: { active: !active, version },
    confirmTitle: verb,
    confirmVariant: active ? 'danger' : 'primary',
    successMessage: `${name} is ${active ? 'deactivated' : 'active'}`,
  };
  return {
    title: `${verb} account`,
    icon: active ? UserX : UserCheck,
    tone: active ? 'error' : 'success',
    step: {
      title: `${verb} ${name}?`,
      renderContent: closeSheet => (
        <EffectConfirmation {...confirmation} onClose={closeSheet} />
      ),
    },
  };
}
