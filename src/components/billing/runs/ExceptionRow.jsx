import { useNavigation } from '@react-navigation/native';
import { useCenter } from '../../../api/dashboards/home';
import { formatMoney } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import Badge from '../../ui/Badge';
import MemberRow from '../../ui/MemberRow';
import Text from '../../ui/Text';

function describeReasons({ reasons, overageAmount, creditAmount }, currency) {
  const labels = {
    first_invoice: 'First invoice',
    changed_plan: 'Changed plan',
    changed_price: 'Changed price',
    previous_month_unbilled: 'Previous month not billed',
    inactive_member: 'Has left',
    overage: `${formatMoney(overageAmount, currency)} in extras`,
    credit: `${formatMoney(creditAmount, currency)} credit`,
    usage_without_plan: 'Has usage but no plan',
  };
  return joinDetails(...reasons.map(reason => labels[reason]));
}

/** Opens the member's charges, or their usage if they get no invoice. */
export default function ExceptionRow({ item, isExcluded, onOpenCharges }) {
  const navigation = useNavigation();
  const { currency } = useCenter();
  const { member, total } = item;
  return (
    <MemberRow
      member={member}
      subtitle={describeReasons(item, currency)}
      trailing={
        total && !isExcluded ? (
          <Text variant="rowTitle">{formatMoney(total, currency)}</Text>
        ) : (
          <Badge label={isExcluded ? 'Left out' : 'Skipped'} tone="neutral" />
        )
      }
      onPress={() =>
        total
          ? onOpenCharges(member)
          : navigation.navigate('DeskMemberUsage', { memberId: member.id })
      }
    />
  );
}
