import { formatMoney, isPositiveAmount } from '../../../lib/money';
import Callout from '../../ui/Callout';

/** Renders nothing unless the invoice is overpaid. */
export default function OverpaidCallout({ invoice, message }) {
  if (!isPositiveAmount(invoice.overpaidAmount)) return null;
  return (
    <Callout
      tone="warning"
      title={`Overpaid by ${formatMoney(invoice.overpaidAmount, invoice.currency)}`}
      message={message}
    />
  );
}
