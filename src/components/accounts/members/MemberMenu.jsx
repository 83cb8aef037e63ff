import { useUpdateMember } from '../../../api/accounts/deskMembers';
import { useCenter } from '../../../api/dashboards/home';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import { formatCount } from '../../../lib/text';
import EffectButton from '../charges/EffectButton';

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

export default function ActivationButton({ overview }) {
  const { currency } = useCenter();
  const { id, name, active, version } = overview;
  const verb = active ? 'Deactivate' : 'Reactivate';
  const sheet = {
    title: `${verb} ${name}?`,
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
  return (
    <EffectButton
      title={`${verb} account`}
      variant={active ? 'danger' : 'tonal'}
      sheet={sheet}
    />
  );
}
