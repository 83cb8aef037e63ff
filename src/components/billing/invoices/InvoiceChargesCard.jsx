import RowGroup from '../../ui/RowGroup';
import InvoiceLineRow from './InvoiceLineRow';
import InvoiceTotals from './InvoiceTotals';

/** The lines and totals of an invoice or a preview. An overage line calls `onOpenUsage` with its month and service. */
export default function InvoiceChargesCard({ invoice, onOpenUsage }) {
  return (
    <RowGroup>
      {invoice.lines.map((line, index) => (
        <InvoiceLineRow
          key={index}
          line={line}
          currency={invoice.currency}
          onOpenUsage={onOpenUsage}
        />
      ))}
      <InvoiceTotals invoice={invoice} />
    </RowGroup>
  );
}
