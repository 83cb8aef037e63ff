import { useUpdateMember } from '../../../api/accounts/deskMembers';
import { useCenter } from '../../../api/dashboards/home';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import { formatCount } from '../../../lib/text';
import ConfirmButton from '../../ui/ConfirmButton';

function describeDeactivation({ futureBookingCount, balance }, currency) {
  return [
    'They are signed out, and their plan fee stops.',
    futureBookingCount > 0 &&
      `This cancels ${formatCount(futureBookingCount, 'upcoming booking')}.`,
    isPositiveAmount(balance)
      ? `They still owe ${formatMoney(balance, currency)}, and can no longer pay it in the app.`
      : 'Their invoices stay.',
  ]
    .filter(Boolean)
    .join(' ');
}

export default function ActivationButton({ overview }) {
  const { currency } = useCenter();
  const { id, name, active, version } = overview;
  const verb = active ? 'Deactivate' : 'Reactivate';
  const variant = active ? 'danger' : 'tonal';
  const dialog = {
    title: `${verb} ${name}?`,
    message: active
      ? describeDeactivation(overview, currency)
      : 'They can sign in again, and monthly billing includes them if they have a plan.',
    mutation: useUpdateMember(id),
    variables: { active: !active, version },
    confirmTitle: verb,
    confirmVariant: variant,
    successMessage: `${name} is ${active ? 'deactivated' : 'active'}`,
    closeTitle: 'Not now',
  };
  return (
    <ConfirmButton
      title={`${verb} account`}
      variant={variant}
      dialog={dialog}
    />
  );
}
