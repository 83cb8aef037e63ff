import { useCenter } from '../../../api/dashboards/home';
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

function describeReasons({ reasons, overageAmount, creditAmount }, currency) {
  const labels = {
    first_invoice: 'First invoice',
    changed_plan: 'Changed plan',
    changed_price: 'Changed price',
    no_recipient: 'Nobody to send it to',
    previous_month_unbilled: 'Previous month not billed',
    inactive_member: 'Has left',
    overage: `${formatMoney(overageAmount, currency)} in extras`,
    credit: `${formatMoney(creditAmount, currency)} credit`,
    pending_item: 'Added charges',
  };
  return joinDetails(...reasons.map(reason => labels[reason]));
}

function describeChange({ reasons, total, difference }, currency) {
  if (isNegativeAmount(total)) return 'Credit note';
  if (reasons.includes('first_invoice')) return 'New';
  return isZeroAmount(difference)
    ? 'Same total'
    : formatSignedMoney(difference, currency);
}

/** A company that staff should check, with its total and the change from the month before. */
export default function ExceptionRow({ item, isExcluded, onPress }) {
  const { currency } = useCenter();
  return (
    <ListRow
      leading={<CompanyAvatar company={item.company} />}
      title={item.company.name}
      subtitle={describeReasons(item, currency)}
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
