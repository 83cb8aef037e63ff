import { formatDate, formatPeriodName } from '../../../lib/dates';
import { isInvoicePartlyPaid } from '../../../lib/invoices';
import { formatMoney } from '../../../lib/money';
import CompanyAvatar from '../../accounts/companies/CompanyAvatar';
import Column from '../../ui/Column';
import ListRow from '../../ui/ListRow';
import Text from '../../ui/Text';
import InvoiceStatusBadge from './InvoiceStatusBadge';
import { useInvoiceDateFormat } from './useInvoiceDateFormat';

/** With a `company`, the row names that company in place of the period. */
export default function InvoiceRow({ invoice, company, onPress }) {
  const formatInvoiceDate = useInvoiceDateFormat();
  // The period's name already has the year.
  const dueDate = company
    ? formatInvoiceDate(invoice.dueDate)
    : formatDate(invoice.dueDate, 'MMM\u00a0d');
  return (
    <ListRow
      leading={company && <CompanyAvatar company={company} />}
      title={company?.name ?? formatPeriodName(invoice)}
      subtitle={`${invoice.number} · Due\u00a0${dueDate}`}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="rowTitle">
            {formatMoney(invoice.total, invoice.currency)}
          </Text>
          <InvoiceStatusBadge
            // A row that is reused for a paid invoice must not pulse.
            key={invoice.id}
            status={invoice.status}
            paidAt={invoice.lastPaidAt}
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
