import { useCenter } from '../../api/dashboards/home';
import { formatMoney, isPositiveAmount } from '../../lib/money';
import Text from '../ui/Text';

/** Renders nothing for a pass that the host's plan includes. */
export default function PassPrice({ amount }) {
  const { currency } = useCenter();
  if (!isPositiveAmount(amount)) return null;
  return (
    <Text variant="caption" weight="semibold" color="warning">
      Extra pass: {formatMoney(amount, currency)} plus tax
    </Text>
  );
}
