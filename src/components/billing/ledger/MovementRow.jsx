import { useNavigation } from '@react-navigation/native';
import { formatMoney } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import Badge from '../../ui/Badge';
import Column from '../../ui/Column';
import ListRow from '../../ui/ListRow';
import Text from '../../ui/Text';
import { useInvoiceDateFormat } from '../invoices/useInvoiceDateFormat';
import { MOVEMENT_KINDS } from '../movements/movementLabels';
import { PAYMENT_METHODS } from '../payments/paymentLabels';

export default function MovementRow({ movement }) {
  const navigation = useNavigation();
  const formatDay = useInvoiceDateFormat();
  const { amount, currency, method, reference, reversedAt } = movement;
  const { name, isOutgoing } = MOVEMENT_KINDS[movement.kind];
  return (
    <ListRow
      title={name}
      subtitle={joinDetails(
        formatDay(movement.occurredAt),
        method && PAYMENT_METHODS[method].label,
        reference,
      )}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="rowTitle" color={reversedAt ? 'textMuted' : 'text'}>
            {formatMoney(isOutgoing ? `-${amount}` : amount, currency)}
          </Text>
          {reversedAt && <Badge label="Reversed" tone="neutral" />}
        </Column>
      }
      onPress={() =>
        navigation.navigate('Receipt', { movementId: movement.id })
      }
    />
  );
}
