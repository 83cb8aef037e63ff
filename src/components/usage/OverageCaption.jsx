import { useCenter } from '../../api/dashboards/home';
import { useCurrentMonth } from '../../hooks/useCenterTime';
import { formatMonthName } from '../../lib/dates';
import {
  formatMoney,
  isNegativeAmount,
  isPositiveAmount,
} from '../../lib/money';
import Caption from '../ui/Caption';
import Text from '../ui/Text';

function getStatus({ overageAmount, unbilledAmount }, month, currentMonth) {
  if (isPositiveAmount(unbilledAmount)) {
    const label =
      month > currentMonth
        ? `Charged after ${formatMonthName(month)} starts`
        : 'Charged on next invoice';
    return { amount: unbilledAmount, label, color: 'error' };
  }
  if (isNegativeAmount(unbilledAmount)) {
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

function describeOveragePrice(
  { serviceCode, included, remaining, unitPrice },
  currency,
) {
  if (!isPositiveAmount(unitPrice)) return 'No charge for extras';
  const price = `${formatMoney(unitPrice, currency)} ${serviceCode === 'room_hours' ? 'an hour' : 'each'}`;
  if (included === 0) return price;
  return remaining > 0 ? `Then ${price}` : `Now ${price}`;
}

/** Says whether a service's overage is still to be charged, invoiced or owed back. Without overage, it gives the price. */
export default function OverageCaption({ service, usage }) {
  const { currency } = useCenter();
  const status = getStatus(service, usage.month, useCurrentMonth());
  if (!status)
    return (
      usage.planName && (
        <Caption>{describeOveragePrice(service, currency)}</Caption>
      )
    );
  return (
    <Text variant="caption" weight="semibold" color={status.color}>
      {formatMoney(status.amount, currency)} · {status.label}
    </Text>
  );
}
