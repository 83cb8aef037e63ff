import FileText from 'lucide-react-native/icons/file-text';
import { StyleSheet } from 'react-native';
import { formatMoney } from '../../lib/money';
import { joinDetails } from '../../lib/text';
import { sizes, spacing } from '../../theme/metrics';
import Caption from '../ui/Caption';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** A questioned invoice line. An overage line adds `usageLabel`, and calls `onOpenUsage` with its month and service. */
export default function ChargeCard({
  line,
  invoiceLabel,
  currency,
  usageLabel,
  onOpenInvoice,
  onOpenUsage,
}) {
  const { month, serviceCode } = line;
  return (
    <RowGroup>
      <ListRow
        icon={FileText}
        title={line.description}
        subtitle={line.detail}
        trailing={
          <Text variant="rowTitle">{formatMoney(line.amount, currency)}</Text>
        }
        onPress={onOpenInvoice}
      >
        <Caption>
          {joinDetails(
            invoiceLabel,
            `${line.quantity} × ${formatMoney(line.unitPrice, currency)}`,
          )}
        </Caption>
      </ListRow>
      {serviceCode && (
        <Touchable
          onPress={() => onOpenUsage({ month, serviceCode })}
          style={styles.usage}
        >
          <Caption>{usageLabel}</Caption>
          <Text variant="caption" weight="semibold" color="primary">
            See usage
          </Text>
        </Touchable>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  usage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
  },
});
