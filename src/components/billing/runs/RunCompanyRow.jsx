import { useCenter } from '../../../api/dashboards/home';
import { useToday } from '../../../hooks/useCenterTime';
import { formatDate } from '../../../lib/dates';
import {
  formatMoney,
  formatSignedMoney,
  isNegativeAmount,
  isZeroAmount,
} from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import CompanyAvatar from '../../accounts/companies/CompanyAvatar';
import Badge from '../../ui/Badge';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import ListRow from '../../ui/ListRow';
import Text from '../../ui/Text';

function describeDates({ startDate, endDate }, today) {
  return joinDetails(
    startDate &&
      `${startDate > today ? 'Starts' : 'Joined'} ${formatDate(startDate)}`,
    endDate && `${endDate < today ? 'Left' : 'Leaves'} ${formatDate(endDate)}`,
  );
}

function describeReasons(item, currency, today) {
  const { reasons, overageAmount, creditAmount } = item;
  const dates = describeDates(item, today);
  // A date replaces the reason that it explains. `inactive_member` always has an `endDate`.
  const labels = {
    first_invoice: !item.startDate && 'First invoice',
    changed_plan: 'Changed plan',
    changed_price: !dates && 'Changed price',
    no_recipient: 'Nobody to send it to',
    previous_month_unbilled: 'Previous month not billed',
    overage: `${formatMoney(overageAmount, currency)} in extras`,
    credit: `${formatMoney(creditAmount, currency)} credit`,
    pending_item: 'Added charges',
  };
  return joinDetails(dates, ...reasons.map(reason => labels[reason]));
}

function describeChange({ reasons, total, difference }, currency) {
  if (isNegativeAmount(total)) return 'Credit note';
  if (reasons.includes('first_invoice')) return 'New';
  return isZeroAmount(difference)
    ? 'Same total'
    : formatSignedMoney(difference, currency);
}

/** A company in a run, with any reasons to check it, its total and the change from the month before. */
export default function RunCompanyRow({ item, isExcluded, onPress }) {
  const { currency } = useCenter();
  const today = useToday();
  return (
    <ListRow
      leading={<CompanyAvatar company={item.company} />}
      title={item.company.name}
      subtitle={describeReasons(item, currency, today)}
      trailing={
        isExcluded ? (
          <Badge label="Left out" tone="neutral" />
        ) : (
          <Column align="flex-end">
            <Text variant="rowTitle">{formatMoney(item.total, currency)}</Text>
            <Caption>{describeChange(item, currency)}</Caption>
          </Column>
        )
      }
      onPress={onPress}
    />
  );
}
