import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../../lib/money';
import { sizes, spacing } from '../../../theme/metrics';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import Divider from '../../ui/Divider';
import ListRow from '../../ui/ListRow';
import Row from '../../ui/Row';
import RowGroup from '../../ui/RowGroup';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

/** The lines and totals of an invoice, a credit note or a preview. An overage line calls `onOpenUsage` with its month and service. */
export default function InvoiceChargesCard({
  invoice,
  onOpenUsage,
  onQuestionLine,
}) {
  return (
    <RowGroup>
      {invoice.lines.map((line, index) => (
        <View key={index}>
          <InvoiceLineRow
            line={line}
            currency={invoice.currency}
            onOpenUsage={onOpenUsage}
          />
          {onQuestionLine && (
            <Touchable
              aria-label={`Question this charge: ${line.description}`}
              requiresConnection
              onPress={() => onQuestionLine(line.id)}
              style={styles.questionButton}
            >
              <Text variant="caption" weight="semibold" color="primary">
                Question this charge
              </Text>
            </Touchable>
          )}
        </View>
      ))}
      <InvoiceTotals invoice={invoice} />
    </RowGroup>
  );
}

function InvoiceLineRow({ line, currency, onOpenUsage }) {
  const { month, serviceCode } = line;
  return (
    <ListRow
      title={line.description}
      subtitle={line.detail}
      trailing={
        <Text variant="rowTitle">{formatMoney(line.amount, currency)}</Text>
      }
      onPress={serviceCode && (() => onOpenUsage({ month, serviceCode }))}
    >
      <Caption>
        {line.quantity} × {formatMoney(line.unitPrice, currency)}
        {serviceCode && (
          <>
            {' · '}
            <Text variant="caption" weight="semibold" color="primary">
              See usage
            </Text>
          </>
        )}
      </Caption>
    </ListRow>
  );
}

/** `invoice` is an invoice or a preview of one. */
function InvoiceTotals({
  invoice: { subtotal, tax, taxPercent, total, currency },
}) {
  return (
    <Column gap="md" style={styles.totals}>
      <Row justify="space-between" wrap>
        <Text color="textMuted">Subtotal</Text>
        <Text variant="label">{formatMoney(subtotal, currency)}</Text>
      </Row>
      <Row justify="space-between" wrap>
        <Text color="textMuted">Tax ({taxPercent}%)</Text>
        <Text variant="label">{formatMoney(tax, currency)}</Text>
      </Row>
      <Divider />
      <Row justify="space-between" wrap>
        <Text variant="heading">Total</Text>
        <Text variant="heading">{formatMoney(total, currency)}</Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  totals: { padding: spacing.card },
  questionButton: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    // Overlaps the line's bottom padding.
    marginTop: -spacing.md,
  },
});
