import { useCenter } from '../../../api/dashboards/home';
import { formatDate } from '../../../lib/dates';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import Badge from '../../ui/Badge';
import Caption from '../../ui/Caption';
import ListRow from '../../ui/ListRow';
import Text from '../../ui/Text';

export default function ImportMemberRow({ row }) {
  const { currency } = useCenter();
  const balance = isPositiveAmount(row.openingBalance) && (
    <Text variant="rowTitle">{formatMoney(row.openingBalance, currency)}</Text>
  );
  const plan = row.planName
    ? `${row.planName} from ${formatDate(row.startDate, 'MMM d, yyyy')}`
    : 'No plan';
  return (
    <ListRow
      title={row.name}
      subtitle={joinDetails(
        !row.groupTitle && row.company,
        row.isBillingContact && 'Billing contact',
        !row.isExisting && plan,
      )}
      trailing={
        row.isExisting ? <Badge label="Skipped" tone="neutral" /> : balance
      }
    >
      <Caption>{joinDetails(row.email, row.phone)}</Caption>
    </ListRow>
  );
}
