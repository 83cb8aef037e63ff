import * as Haptics from 'expo-haptics';
import { useInvoice } from '../../api/billing/invoices';
import PaymentAction from '../../components/billing/payments/PaymentAction';
import PaymentForm from '../../components/billing/payments/PaymentForm';
import { useCardPayment } from '../../components/billing/payments/useCardPayment';
import { useScrollOnKeyboard } from '../../components/billing/payments/useScrollOnKeyboard';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Column from '../../components/ui/Column';
import Skeleton from '../../components/ui/Skeleton';
import { sizes } from '../../theme/metrics';

export default function PaymentScreen({ navigation, route }) {
  const invoiceQuery = useInvoice(route.params.invoiceId);

  function openReceipt(payment) {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    navigation.replace('Receipt', { paymentId: payment.id });
  }

  return (
    <Screen>
      {invoiceQuery.data ? (
        <PaymentSteps invoiceQuery={invoiceQuery} onPaid={openReceipt} />
      ) : (
        <QueryContent
          query={invoiceQuery}
          skeleton={
            <Skeleton blockHeights={[sizes.thumbnail, sizes.cardForm]} />
          }
        />
      )}
    </Screen>
  );
}

/** The form stays mounted under the bank's page, so that a retry keeps the typed card. */
function PaymentSteps({ invoiceQuery, onPaid }) {
  const cardPayment = useCardPayment(invoiceQuery.data, onPaid);
  const { scrollRef, onTargetLayout } = useScrollOnKeyboard();
  const { actionPaymentId, finishAction } = cardPayment;
  return (
    <Column fill>
      <Column fill aria-hidden={Boolean(actionPaymentId)}>
        <QueryContent ref={scrollRef} query={invoiceQuery}>
          {invoice => (
            <PaymentForm
              invoice={invoice}
              cardPayment={cardPayment}
              onCardFormLayout={onTargetLayout}
            />
          )}
        </QueryContent>
      </Column>
      {actionPaymentId && (
        <PaymentAction
          key={actionPaymentId}
          paymentId={actionPaymentId}
          onSettled={finishAction}
        />
      )}
    </Column>
  );
}
