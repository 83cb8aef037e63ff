import { useReversePayment } from '../../../api/billing/deskInvoices';
import { getBilledCompany } from '../../../lib/invoices';
import { formatMoney } from '../../../lib/money';
import MutationDialog from '../../ui/MutationDialog';

function describeReversal(payment, invoice) {
  const consequence = `${formatMoney(payment.amount, payment.currency)} stops counting toward ${invoice.number}, and ${getBilledCompany(invoice).name} is told.`;
  return payment.method === 'card'
    ? `${consequence} This sends no money: refund the card with your card provider first.`
    : `${consequence} The payment stays in the history.`;
}

export default function ReversePaymentDialog({ payment, invoice, onClose }) {
  const reversePayment = useReversePayment(invoice.id);

  return (
    <MutationDialog
      title="Reverse this payment?"
      message={describeReversal(payment, invoice)}
      mutation={reversePayment}
      variables={payment.id}
      confirmTitle="Reverse payment"
      successMessage="Payment reversed"
      closeTitle="Keep payment"
      onClose={onClose}
    />
  );
}
