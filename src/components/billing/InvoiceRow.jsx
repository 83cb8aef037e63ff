import FileText from 'lucide-react-native/icons/file-text';
import { formatDate, formatPeriodName } from '../../lib/dates';
import { isInvoiceOpen } from '../../lib/invoices';
import { formatMoney } from '../../lib/money';
import Column from '../ui/Column';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import Text from '../ui/Text';
import InvoiceStatusBadge from './InvoiceStatusBadge';

/** `rowProps` override the ListRow's defaults. */
export default function InvoiceRow({ invoice, ...rowProps }) {
  return (
    <ListRow
      leading={
        <IconTile
          icon={FileText}
          tone={isInvoiceOpen(invoice) ? 'primary' : 'neutral'}
        />
      }
      title={formatPeriodName(invoice)}
      subtitle={`${invoice.number} · Due\u00a0${formatDate(invoice.dueDate, 'MMM\u00a0d')}`}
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
      {...rowProps}
    />
  );
}
