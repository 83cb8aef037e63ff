import { isInvoiceOpen } from '../../../lib/invoices';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import DetailRow from '../../ui/DetailRow';
import RowGroup from '../../ui/RowGroup';

/** The tax of a credit note that is not yet issued, and where its total would go. */
export default function CreditNoteEffect({ invoice, preview }) {
  const { creditAmount, currency, remainingBalance, tax } = preview;
  return (
    <RowGroup>
      <DetailRow
        label={`Tax (${invoice.taxPercent}%)`}
        value={formatMoney(tax, currency)}
      />
      {isInvoiceOpen(invoice) && (
        <DetailRow
          label={`Then due on ${invoice.number}`}
          value={formatMoney(remainingBalance, currency)}
        />
      )}
      {isPositiveAmount(creditAmount) && (
        <DetailRow
          label="Credit for other invoices"
          value={formatMoney(creditAmount, currency)}
        />
      )}
    </RowGroup>
  );
}
