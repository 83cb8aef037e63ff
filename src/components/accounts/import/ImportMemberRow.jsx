import { useCenter } from '../../../api/dashboards/home';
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
  return (
    <ListRow
      title={row.name}
      subtitle={joinDetails(row.company, row.planName ?? 'No plan')}
      trailing={
        row.isExisting ? <Badge label="Skipped" tone="neutral" /> : balance
      }
    >
      <Caption>{row.email}</Caption>
    </ListRow>
  );
}
