/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { CardFormResponse, CardPaymentRequest, PaymentResponse } from '../schema' */
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  TRANSIENT_QUERY,
  invalidateKeys,
  useApiMutation,
  useApiQuery,
} from '../client/requestHooks';
import { HOME_KEY } from '../dashboards/queryKeys';
import { INVOICES_KEY, PAYMENTS_KEY } from './queryKeys';

const POLL_INTERVAL_MS = 1500;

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

/** @returns {Mutation<PaymentResponse, CardPaymentRequest>} */
export function useStartPayment(invoiceId) {
  return useApiMutation('invoice:changed', data => ({
    method: 'POST',
    url: `/invoices/${invoiceId}/payments`,
    data,
  }));
}

/**
 * Polls while the payment is pending, and refreshes the balance once it is settled.
 * @returns {Query<PaymentResponse>}
 */
export function usePayment(paymentId) {
  const queryClient = useQueryClient();
  const query = useApiQuery({
    queryKey: [...PAYMENTS_KEY, paymentId],
    request: { url: `/payments/${paymentId}` },
    enabled: Boolean(paymentId),
    refetchInterval: ({ state }) => !state.data?.settledAt && POLL_INTERVAL_MS,
  });
  const settledAt = query.data?.settledAt;

  useEffect(() => {
    if (settledAt) invalidateKeys(queryClient, [INVOICES_KEY, HOME_KEY]);
  }, [queryClient, settledAt]);

  return query;
}
