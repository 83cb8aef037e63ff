import * as Haptics from 'expo-haptics';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { formatPeriodName } from '../../../lib/dates';
import { isInvoiceOpen } from '../../../lib/invoices';
import { formatMoney } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import { spacing } from '../../../theme/metrics';
import Amount from '../../ui/Amount';
import Callout from '../../ui/Callout';
import Column from '../../ui/Column';
import EmptyState from '../../ui/EmptyState';
import ErrorCallout from '../../ui/ErrorCallout';
import Footnote from '../../ui/Footnote';
import CardForm from './CardForm';
import PendingPaymentCallout from './PendingPaymentCallout';
import { useCardPayment } from './useCardPayment';

const FAILURE_TITLES = {
  declined: 'Your card was declined',
  provider_unavailable: "The card provider didn't answer",
};
function describeFailure(failureReason) {
  const reason = failureReason?.replace(/\.$/, '') ?? 'The bank gave no reason';
  return `${reason}. You weren't charged.`;
}

export default function PaymentForm({ invoice, onPaid }) {
  const { error, isCharging, isConfirming, chargeCard } = useCardPayment(
    invoice,
    handlePaid,
  );
  const failedPayment = error?.failedPayment;

  function handlePaid(payment) {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    onPaid(payment);
  }

  if (!isInvoiceOpen(invoice) && !isCharging) {
    return (
      <EmptyState
        icon={CircleCheck}
        title="Nothing to pay"
        message={`${invoice.number} is ${invoice.status}.`}
      />
    );
  }
  return (
    <>
      <Column gap="sm" align="center" style={styles.heading}>
        <Footnote>
          {joinDetails(invoice.number, formatPeriodName(invoice))}
        </Footnote>
        <Amount amount={invoice.balance} currency={invoice.currency} />
      </Column>
      {failedPayment && (
        <Callout
          tone="error"
          title={FAILURE_TITLES[failedPayment.failureKind]}
          message={describeFailure(failedPayment.failureReason)}
        />
      )}
      {!failedPayment &&
        (isConfirming ? (
          <PendingPaymentCallout />
        ) : (
          <ErrorCallout error={error} />
        ))}
      <CardForm
        invoiceId={invoice.id}
        buttonTitle={
          failedPayment
            ? 'Try again'
            : `Pay ${formatMoney(invoice.balance, invoice.currency)}`
        }
        isCharging={isCharging}
        disabled={isConfirming}
        onToken={chargeCard}
      />
      <Footnote icon={Lock}>The center never sees your card number.</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md },
});
