import { useState } from 'react';
import { usePayment, useStartPayment } from '../../../api/billing/payments';
import { useTimeout } from '../../../hooks/useTimeout';

const CHARGE_TIMEOUT_MS = 30_000;

/** Starts a card payment and follows it. `isCharging` turns into `isConfirming` after 30 s without an answer. */
export function useCardPayment(invoice) {
  const startPayment = useStartPayment(invoice.id);
  const payment = usePayment(startPayment.data?.id).data ?? startPayment.data;
  const [slowPaymentId, setSlowPaymentId] = useState(null);
  const isPending = payment?.status === 'pending';
  const isCharging =
    startPayment.isPending || (isPending && payment.id !== slowPaymentId);

  useTimeout(isPending, CHARGE_TIMEOUT_MS, () => setSlowPaymentId(payment.id));

  return {
    payment,
    error: startPayment.error,
    isCharging,
    // The invoice also reports a payment that another phone started.
    isConfirming: !isCharging && (isPending || invoice.hasPendingPayment),
    chargeCard: cardToken =>
      startPayment.mutate({ amount: invoice.balance, cardToken }),
  };
}
