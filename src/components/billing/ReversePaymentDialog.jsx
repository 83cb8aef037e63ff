import { useReversePayment } from '../../api/deskInvoices';
import { formatMoney } from '../../lib/money';
import ConfirmDialog from '../ui/ConfirmDialog';
import { showSuccessToast } from '../ui/Toast';

function describeReversal(payment, invoice) {
  const consequence = `${formatMoney(payment.amount, payment.currency)} stops counting toward ${invoice.number}, and ${invoice.member.name} is told.`;
  return payment.method === 'card'
    ? `${consequence} This sends no money: refund the card with your card provider first.`
    : `${consequence} The payment stays in the history.`;
}

export default function ReversePaymentDialog({ payment, invoice, onClose }) {
  const reversePayment = useReversePayment(invoice.id);

  function handleReversed() {
    showSuccessToast('Payment reversed');
    onClose();
  }

  return (
    <ConfirmDialog
      title="Reverse this payment?"
      message={describeReversal(payment, invoice)}
      error={reversePayment.error}
      confirmButton={{
        title: 'Reverse payment',
        requiresConnection: true,
        loading: reversePayment.isPending,
        onPress: () =>
          reversePayment.mutate(payment.id, { onSuccess: handleReversed }),
      }}
      dismissTitle="Keep payment"
      onDismiss={onClose}
    />
  );
}
