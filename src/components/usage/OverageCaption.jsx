import { useCenter } from '../../api/dashboards/home';
import { useCurrentMonth } from '../../hooks/useCenterTime';
import { formatMonthName } from '../../lib/dates';
import { formatMoney, isPositiveAmount } from '../../lib/money';
import Text from '../ui/Text';

function getStatus({ overageAmount, unbilledAmount }, month, currentMonth) {
  if (isPositiveAmount(unbilledAmount)) {
    const label =
      month > currentMonth
        ? `Charged after ${formatMonthName(month)} starts`
        : 'Charged on next invoice';
    return { amount: unbilledAmount, label, color: 'error' };
  }
  if (Number(unbilledAmount) < 0) {
    return {
      amount: unbilledAmount,
      label: 'Credited on a coming invoice',
      color: 'success',
    };
  }
  if (isPositiveAmount(overageAmount)) {
    return {
      amount: overageAmount,
      label: 'Already invoiced',
      color: 'textMuted',
    };
  }
  return null;
}

/** Says whether a service's overage in `month` is still to be charged, invoiced or owed back. */
export default function OverageStatus({ service, month }) {
  const { currency } = useCenter();
  const status = getStatus(service, month, useCurrentMonth());
  if (!status) return null;
  return (
    <Text variant="caption" weight="semibold" color={status.color}>
      {formatMoney(status.amount, currency)} · {status.label}
    </Text>
  );
}
