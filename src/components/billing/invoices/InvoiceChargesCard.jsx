import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import { spacing } from '../../../theme/metrics';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import Divider from '../../ui/Divider';
import ListRow from '../../ui/ListRow';
import Row from '../../ui/Row';
import RowGroup from '../../ui/RowGroup';
import Text from '../../ui/Text';

/**
 * The lines and totals of an invoice, a credit note or a preview. A tap on a line calls `onSelectLine`.
 * Without it, only an overage line is tappable, and calls `onOpenUsage` with its month and service.
 */
export default function InvoiceChargesCard({
  invoice,
  onOpenUsage,
  onSelectLine,
}) {
  return (
    <RowGroup>
      {invoice.lines.map((line, index) => (
        <InvoiceLineRow
          key={index}
          line={line}
          currency={invoice.currency}
          onOpenUsage={onOpenUsage}
          onSelect={onSelectLine}
        />
      ))}
      <InvoiceTotals invoice={invoice} />
    </RowGroup>
  );
}

function InvoiceLineRow({ line, currency, onOpenUsage, onSelect }) {
  const { month, serviceCode } = line;
  const openUsage = serviceCode && (() => onOpenUsage({ month, serviceCode }));
  return (
    <ListRow
      title={line.description}
      trailing={
        <Text variant="rowTitle">{formatMoney(line.amount, currency)}</Text>
      }
      onPress={onSelect ? () => onSelect(line) : openUsage}
    >
      <Caption>
        {joinDetails(
          line.detail,
          `${line.quantity}\u00a0×\u00a0${formatMoney(line.unitPrice, currency)}`,
        )}
        {openUsage && !onSelect && (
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
});
