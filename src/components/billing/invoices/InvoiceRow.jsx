import FileText from 'lucide-react-native/icons/file-text';
import { formatDate, formatPeriodName } from '../../../lib/dates';
import { isInvoiceOpen, isInvoicePartlyPaid } from '../../../lib/invoices';
import { formatMoney } from '../../../lib/money';
import Avatar from '../../ui/Avatar';
import Column from '../../ui/Column';
import IconTile from '../../ui/IconTile';
import ListRow from '../../ui/ListRow';
import Text from '../../ui/Text';
import InvoiceStatusBadge from './InvoiceStatusBadge';
import { useInvoiceDateFormat } from './useInvoiceDateFormat';

/** With a `member`, the row names that member in place of the period. */
export default function InvoiceRow({ invoice, member, onPress }) {
  const formatInvoiceDate = useInvoiceDateFormat();
  // The period's name already has the year.
  const dueDate = member
    ? formatInvoiceDate(invoice.dueDate)
    : formatDate(invoice.dueDate, 'MMM\u00a0d');
  const tone = isInvoiceOpen(invoice) ? 'primary' : 'neutral';
  return (
    <ListRow
      leading={
        member ? (
          <Avatar member={member} />
        ) : (
          <IconTile icon={FileText} tone={tone} />
        )
      }
      title={member?.name ?? formatPeriodName(invoice)}
      subtitle={`${invoice.number} · Due\u00a0${dueDate}`}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="rowTitle">
            {formatMoney(invoice.total, invoice.currency)}
          </Text>
          <InvoiceStatusBadge
            status={invoice.isOverpaid ? 'overpaid' : invoice.status}
          />
        </Column>
      }
      onPress={onPress}
    >
      {isInvoicePartlyPaid(invoice) && (
        <Text variant="caption" color="success">
          {formatMoney(invoice.paidAmount, invoice.currency)} paid
        </Text>
      )}
    </ListRow>
  );
}
