/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { CardFormResponse, CardPaymentRequest, OwnPaymentResponse, PaymentResponse } from '../schema' */
import { waitForDelay } from '../../lib/delay';
import { listOutdatedKeys } from '../changeEvents';
import { isRefused, sendRequest } from '../client/httpClient';
import {
  TRANSIENT_QUERY,
  invalidateKeys,
  useApiMutation,
  useApiQuery,
} from '../client/requestHooks';
import { PAYMENTS_KEY } from './queryKeys';

const POLL_INTERVAL_MS = 1000;
const ACTION_POLL_INTERVAL_MS = 3000;

/** @returns {Query<CardFormResponse>} */
export function useCardForm(invoiceId) {
  return useApiQuery({
    queryKey: ['card-form', invoiceId],
    request: { url: `/invoices/${invoiceId}/card-form` },
    ...TRANSIENT_QUERY,
    // A refetch would reload the page and erase what was typed.
    staleTime: 'static',
  });
}

/**
 * Each card entry has its own `idempotencyKey`; the server allows one pending payment per invoice.
 * @returns {Mutation<PaymentResponse, CardPaymentRequest & { idempotencyKey: string }>}
 */
export function useStartPayment(invoiceId) {
  return useApiMutation('invoice:changed', ({ idempotencyKey, ...data }) => ({
    method: 'POST',
    url: `/invoices/${invoiceId}/payments`,
    data,
    headers: { 'Idempotency-Key': idempotencyKey },
  }));
}

function isProcessing({ status, actionUrl }) {
  return status === 'pending' && !actionUrl;
}

/**
 * Polls through any outage until `payment` is settled or has an `actionUrl`, then refreshes the balance.
 * @param {PaymentResponse} payment
 * @returns {Promise<OwnPaymentResponse>}
 */
export async function waitForResultOrAction(queryClient, payment) {
  let currentPayment = payment;
  while (isProcessing(currentPayment)) {
    try {
      currentPayment = await sendRequest({ url: `/payments/${payment.id}` });
    } catch (error) {
      if (isRefused(error) || error.code === 'aborted') throw error;
    }
    if (isProcessing(currentPayment)) await waitForDelay(POLL_INTERVAL_MS);
  }
  invalidateInvoices(queryClient);
  return currentPayment;
}

/** For a change that polling found, whose socket event may not arrive. */
export function invalidateInvoices(queryClient) {
  invalidateKeys(queryClient, listOutdatedKeys('invoice:changed'));
}

/**
 * Polls a payment that waits for the member's action. With `shouldAskGateway`, the server looks up the
 * charge for each request. It is never persisted, because `actionUrl` can hold a secret.
 * @returns {Query<OwnPaymentResponse>}
 */
export function usePendingPayment(paymentId, { shouldAskGateway }) {
  const url = `/payments/${paymentId}`;
  return useApiQuery({
    queryKey: [...PAYMENTS_KEY, 'pending', paymentId],
    request: shouldAskGateway
      ? { method: 'POST', url: `${url}/refresh` }
      : { url },
    refetchInterval: ACTION_POLL_INTERVAL_MS,
    ...TRANSIENT_QUERY,
  });
}

/** @returns {Mutation<OwnPaymentResponse, string>} */
export function useCancelPayment() {
  return useApiMutation('invoice:changed', paymentId => ({
    method: 'POST',
    url: `/payments/${paymentId}/cancel`,
  }));
}

/** @returns {Query<PaymentResponse>} */
export function usePayment(paymentId) {
  return useApiQuery({
    queryKey: [...PAYMENTS_KEY, paymentId],
    request: { url: `/payments/${paymentId}` },
    enabled: Boolean(paymentId),
  });
}
