import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  useStartPayment,
  waitUntilSettled,
} from '../../../api/billing/payments';
import { ApiError } from '../../../api/client/httpClient';
import { useTimeout } from '../../../hooks/useTimeout';
import { useWrite } from '../../../hooks/useWrite';

const CHARGE_TIMEOUT_MS = 30_000;

/**
 * Charges a card as one write, which lasts until the bank's result. `isCharging` turns into
 * `isConfirming` after CHARGE_TIMEOUT_MS.
 */
export function useCardPayment(invoice, onPaid) {
  const queryClient = useQueryClient();
  const startPayment = useStartPayment(invoice.id);
  const { startWrite, pendingWrite, isPending, error } = useWrite();
  const [slowWrite, setSlowWrite] = useState(null);
  const isCharging = isPending && pendingWrite !== slowWrite;
  useTimeout(isPending, CHARGE_TIMEOUT_MS, () => setSlowWrite(pendingWrite));

  async function sendPayment(request) {
    const payment = await waitUntilSettled(
      queryClient,
      await startPayment.mutateAsync(request),
    );
    if (payment.status === 'succeeded') return payment;
    throw new ApiError({
      code: 'payment_failed',
      status: 402,
      message: `payment_id=${payment.id} failed`,
      failedPayment: payment,
    });
  }

  function chargeCard(cardToken) {
    const request = {
      amount: invoice.balance,
      cardToken,
      idempotencyKey: randomUUID(),
    };
    startWrite({
      title: `Pay ${invoice.number}`,
      send: () => sendPayment(request),
      successMessage: `${invoice.number} is paid`,
      onSuccess: onPaid,
    });
  }

  return {
    error,
    isCharging,
    // The invoice also reports a payment that another phone started.
    isConfirming: !isCharging && (isPending || invoice.hasPendingPayment),
    chargeCard,
  };
}
