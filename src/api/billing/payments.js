/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { CardFormResponse, CardPaymentRequest, PaymentResponse } from '../schema' */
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

/**
 * Polls through any outage until `payment` is settled, and then refreshes the balance.
 * @param {PaymentResponse} payment
 */
export async function waitUntilSettled(queryClient, payment) {
  let currentPayment = payment;
  while (currentPayment.status === 'pending') {
    try {
      currentPayment = await sendRequest({ url: `/payments/${payment.id}` });
    } catch (error) {
      if (isRefused(error) || error.code === 'aborted') throw error;
    }
    if (currentPayment.status === 'pending')
      await waitForDelay(POLL_INTERVAL_MS);
  }
  invalidateKeys(queryClient, listOutdatedKeys('invoice:changed'));
  return currentPayment;
}

/** @returns {Query<PaymentResponse>} */
export function usePayment(paymentId) {
  return useApiQuery({
    queryKey: [...PAYMENTS_KEY, paymentId],
    request: { url: `/payments/${paymentId}` },
    enabled: Boolean(paymentId),
  });
}
