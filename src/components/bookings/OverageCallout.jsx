import { useCenter } from '../../api/dashboards/home';
import { useToday } from '../../hooks/useCenterTime';
import { formatMonthName, getMonthPart } from '../../lib/dates';
import { formatMoney } from '../../lib/money';
import Callout from '../ui/Callout';

export default function OverageCallout({ overage, possessive = 'your' }) {
  const { currency } = useCenter();
  const today = useToday();
  if (!overage?.overageHours) return null;
  const monthName = formatMonthName(overage.month);
  // An invoice takes overage only through the month in which it is issued.
  const invoiceName =
    overage.month > getMonthPart(today)
      ? `first invoice from ${monthName}`
      : 'next invoice';
  return (
    <Callout
      tone="warning"
      title={`${overage.overageHours} h over ${possessive} ${monthName} allowance`}
      message={`${formatMoney(overage.overageAmount, currency)} plus tax goes on ${possessive} ${invoiceName}.`}
    />
  );
}
