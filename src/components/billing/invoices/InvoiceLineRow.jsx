import { formatMoney } from '../../../lib/money';
import ListRow from '../../ui/ListRow';
import Text from '../../ui/Text';

export default function InvoiceLineRow({ line, currency, onOpenUsage }) {
  const { month, serviceCode } = line;
  return (
    <ListRow
      title={line.description}
      trailing={
        <Text variant="rowTitle">{formatMoney(line.amount, currency)}</Text>
      }
      onPress={serviceCode && (() => onOpenUsage({ month, serviceCode }))}
    >
      <Text variant="caption" color="textMuted">
        {line.quantity} × {formatMoney(line.unitPrice, currency)}
        {serviceCode && (
          <>
            {' · '}
            <Text variant="caption" weight="semibold" color="primary">
              See usage
            </Text>
          </>
        )}
      </Text>
    </ListRow>
  );
}
