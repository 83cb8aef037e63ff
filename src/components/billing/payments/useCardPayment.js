import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import {
  invalidateInvoices,
  useStartPayment,
  waitForResultOrAction,
} from '../../../api/billing/payments';
import { ApiError } from '../../../api/client/httpClient';
import { useTimeout } from '../../../hooks/useTimeout';
import { buildBackgroundMessage, useWrite } from '../../../hooks/useWrite';

const CHARGE_TIMEOUT_MS = 30_000;

function buildPaymentError(payment) {
  return new ApiError({
    code: payment.actionUrl ? 'payment_action_required' : 'payment_failed',
    status: 402,
    message: `payment_id=${payment.id} has status=${payment.status}`,
    payment,
  });
}

/**
 * Charges a card as one write, which lasts until the bank answers. `isCharging` turns into
 * `isConfirming` after CHARGE_TIMEOUT_MS. If the bank asks for an action, `actionPaymentId` is set until
 * `finishAction` receives the settled payment.
 */
export function useCardPayment(invoice, onPaid) {
  const queryClient = useQueryClient();
  const startPayment = useStartPayment(invoice.id);
  const { startWrite, pendingWrite, isPending, error, setError } = useWrite();
  const [slowWrite, setSlowWrite] = useState(null);
  const [actionPaymentId, setActionPaymentId] = useState(null);
  const [settledPaymentIds, setSettledPaymentIds] = useState([]);
  const isCharging = isPending && pendingWrite !== slowWrite;
  useTimeout(isPending, CHARGE_TIMEOUT_MS, () => setSlowWrite(pendingWrite));

  // Resumes an action. The id is copied because the invoice can lose it before the result is loaded.
  const canResume =
    invoice.actionPaymentId &&
    !settledPaymentIds.includes(invoice.actionPaymentId);
  if (canResume && !actionPaymentId && !isPending)
    setActionPaymentId(invoice.actionPaymentId);

  async function sendPayment(request) {
    const payment = await waitForResultOrAction(
      queryClient,
      await startPayment.mutateAsync(request),
    );
    if (payment.status === 'succeeded') return payment;
    throw buildPaymentError(payment);
  }

  function chargeCard(values) {
    const request = { ...values, idempotencyKey: randomUUID() };
    startWrite({
      title: `Pay ${invoice.number}`,
      send: () => sendPayment(request),
      successMessage: buildBackgroundMessage(`${invoice.number} is paid`),
      onSuccess: onPaid,
      onError: writeError =>
        writeError.code === 'payment_action_required'
          ? setActionPaymentId(writeError.payment.id)
          : setError(writeError),
    });
  }

  function finishAction(payment) {
    invalidateInvoices(queryClient);
    if (payment.status === 'succeeded') return onPaid(payment);
    setSettledPaymentIds([...settledPaymentIds, payment.id]);
    setActionPaymentId(null);
    setError(buildPaymentError(payment));
  }

  // The invoice can still list the payment that has just failed as pending.
  const failedPaymentId = error?.payment?.id;
  const hasOtherPayment = invoice.payments.some(
    ({ id, status }) => status === 'pending' && id !== failedPaymentId,
  );

  return {
    error,
    isCharging,
    isConfirming: !isCharging && (isPending || hasOtherPayment),
    actionPaymentId,
    chargeCard,
    finishAction,
  };
}
