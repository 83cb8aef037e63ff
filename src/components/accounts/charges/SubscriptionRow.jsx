import { useCenter } from '../../../api/dashboards/home';
import { useToday } from '../../../hooks/useCenterTime';
import { joinDetails } from '../../../lib/text';
import { useInvoiceDateFormat } from '../../billing/invoices/useInvoiceDateFormat';
import { formatSubscriptionName, formatUnits } from './chargeLabels';
import ChargeRow from './ChargeRow';

function describeDates({ startDate, effectiveEndDate }, today, formatDay) {
  const start = formatDay(startDate);
  if (!effectiveEndDate)
    return `${startDate > today ? 'From' : 'Since'} ${start}`;
  const end = formatDay(effectiveEndDate);
  if (startDate > today) return `From ${start} until ${end}`;
  return `${effectiveEndDate < today ? 'Ended' : 'Until'} ${end}`;
}

export default function SubscriptionRow({ subscription, ...rowProps }) {
  const { currency } = useCenter();
  const today = useToday();
  const formatDay = useInvoiceDateFormat();
  return (
    <ChargeRow
      title={formatSubscriptionName(subscription)}
      subtitle={joinDetails(
        subscription.memberName,
        formatUnits(subscription, currency),
        describeDates(subscription, today, formatDay),
      )}
      amount={subscription.amount}
      currency={currency}
      {...rowProps}
    />
  );
}
