import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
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

const FAILURE_CALLOUTS = {
  declined: { tone: 'error', title: 'Your card was declined' },
  provider_unavailable: {
    tone: 'error',
    title: "The card provider didn't answer",
  },
  cancelled: { tone: 'info', title: 'Payment cancelled' },
  expired: { tone: 'warning', title: 'The payment expired' },
  not_charged: { tone: 'error', title: "The payment didn't go through" },
};

function describeFailure(failureReason) {
  const reason = failureReason?.replace(/\.$/, '') ?? 'The bank gave no reason';
  return `${reason}. You weren't charged.`;
}

/** `cardPayment` comes from useCardPayment. */
export default function PaymentForm({
  invoice,
  cardPayment,
  onCardFormLayout,
}) {
  const { error, isCharging, isConfirming, chargeCard } = cardPayment;
  const failedPayment = error?.payment;

  if (!isInvoiceOpen(invoice) && !isCharging) {
    return (
      <EmptyState
        icon={CircleCheck}
        title="Nothing to pay"
        message={`${invoice.number} is ${invoice.status}.`}
      />
    );
  }
  function renderStatus() {
    if (isConfirming) return <PendingPaymentCallout invoice={invoice} />;
    if (!failedPayment) return <ErrorCallout error={error} />;
    return (
      <Callout
        {...FAILURE_CALLOUTS[failedPayment.failureKind]}
        message={describeFailure(failedPayment.failureReason)}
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
      {renderStatus()}
      <View onLayout={onCardFormLayout}>
        <CardForm
          invoiceId={invoice.id}
          amount={invoice.balance}
          buttonTitle={
            failedPayment
              ? 'Try again'
              : `Pay ${formatMoney(invoice.balance, invoice.currency)}`
          }
          isCharging={isCharging}
          disabled={isConfirming}
          onSubmit={chargeCard}
        />
      </View>
      <Footnote icon={Lock}>The center never sees your card number.</Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md },
});
