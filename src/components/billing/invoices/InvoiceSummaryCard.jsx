import { formatDate, formatPeriodDates } from '../../../lib/dates';
import { isInvoiceOpen, isInvoicePartlyPaid } from '../../../lib/invoices';
import { formatMoney } from '../../../lib/money';
import { createStyleHook } from '../../../theme';
import { sizes, spacing } from '../../../theme/metrics';
import Amount from '../../ui/Amount';
import Caption from '../../ui/Caption';
import Card from '../../ui/Card';
import Column from '../../ui/Column';
import Divider from '../../ui/Divider';
import Row from '../../ui/Row';
import Text from '../../ui/Text';
import InvoiceStatusBadge from './InvoiceStatusBadge';
import { useInvoiceDateFormat } from './useInvoiceDateFormat';

function describeAmount(invoice) {
  const { currency, paidAmount, total, voidedAt, voidReason } = invoice;
  if (voidedAt) return `Voided ${formatDate(voidedAt)}: ${voidReason}`;
  if (isInvoicePartlyPaid(invoice))
    return `${formatMoney(paidAmount, currency)} of ${formatMoney(total, currency)} paid`;
  return null;
}

export default function InvoiceSummaryCard({ invoice, companyName }) {
  const styles = useStyles();
  const formatInvoiceDate = useInvoiceDateFormat();
  const isOpen = isInvoiceOpen(invoice);
  const note = describeAmount(invoice);
  const dates = {
    Period: formatPeriodDates(invoice),
    Issued: formatInvoiceDate(invoice.issuedAt),
    Due: formatDate(invoice.dueDate),
  };
  return (
    <Card>
      <Column gap="xxs">
        <Row justify="space-between">
          <Text variant="section" color="textMuted">
            {isOpen ? 'Amount due' : 'Amount'}
          </Text>
          <InvoiceStatusBadge status={invoice.status} />
        </Row>
        <Amount
          amount={isOpen ? invoice.balance : invoice.total}
          currency={invoice.currency}
        />
        {note && <Caption>{note}</Caption>}
        {Boolean(companyName) && (
          <Caption>{`Billed to ${companyName}`}</Caption>
        )}
        {Boolean(invoice.purchaseOrder) && (
          <Caption
            selectable
          >{`Purchase order ${invoice.purchaseOrder}`}</Caption>
        )}
      </Column>
      <Divider />
      <Row wrap>
        {Object.entries(dates).map(([label, value], index) => (
          <Column
            key={label}
            style={[styles.date, index > 0 && styles.dividedDate]}
          >
            <Caption>{label}</Caption>
            <Text variant="label">{value}</Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  date: { flexGrow: 1 },
  dividedDate: {
    paddingLeft: spacing.card,
    borderLeftWidth: sizes.border,
    borderLeftColor: colors.divider,
  },
}));
