import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../lib/money';
import { spacing } from '../../../theme/metrics';
import Column from '../../ui/Column';
import Divider from '../../ui/Divider';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

/** `invoice` is an invoice or a preview of one. */
export default function InvoiceTotals({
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
});
