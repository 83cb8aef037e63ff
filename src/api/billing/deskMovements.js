/** @import { Mutation, Query } from '../client/requestHooks' */
/** @import { ManualPaymentRequest, MoneyMovementResponse, MovementRequest, PaymentPreview, PaymentPreviewRequest, PaymentResponse, RefundRequest, ReversalPreview } from '../schema' */
import { keepPreviousData } from '@tanstack/react-query';
import {
  TRANSIENT_QUERY,
  useApiMutation,
  useApiQuery,
} from '../client/requestHooks';
import { BILLING_PREVIEWS_KEY } from './queryKeys';

const PATHS_BY_KIND = {
  deposit: 'deposits',
  deposit_release: 'deposit-releases',
  refund: 'refunds',
};

/**
 * @param {PaymentPreviewRequest} data
 * @returns {Query<PaymentPreview>}
 */
export function usePaymentPreview(companyId, data, { enabled }) {
  return useApiQuery({
    queryKey: [...BILLING_PREVIEWS_KEY, 'payment', companyId, data],
    request: {
      method: 'POST',
      url: `/desk/companies/${companyId}/payments/preview`,
      data,
    },
    placeholderData: keepPreviousData,
    enabled,
    ...TRANSIENT_QUERY,
  });
}

/**
 * Pays the invoice with `invoiceId`, or without one, the company's open invoices.
 * @returns {Mutation<PaymentResponse | MoneyMovementResponse, ManualPaymentRequest>}
 */
export function useRecordPayment({ companyId, invoiceId }) {
  return useApiMutation('invoice:changed', data => ({
    method: 'POST',
    url: invoiceId
      ? `/desk/invoices/${invoiceId}/payments`
      : `/desk/companies/${companyId}/payments`,
    data,
  }));
}

/** @returns {Mutation<MoneyMovementResponse, ManualPaymentRequest | MovementRequest | RefundRequest>} */
export function useRecordMovement(companyId, kind) {
  return useApiMutation('invoice:changed', data => ({
    method: 'POST',
    url: `/desk/companies/${companyId}/${PATHS_BY_KIND[kind]}`,
    data,
  }));
}

/** @returns {Query<ReversalPreview>} */
export function useReversalPreview(movementId) {
  return useApiQuery({
    queryKey: [...BILLING_PREVIEWS_KEY, 'reversal', movementId],
    request: {
      method: 'POST',
      url: `/desk/money-movements/${movementId}/reverse/preview`,
    },
    ...TRANSIENT_QUERY,
  });
}

/** @returns {Mutation<MoneyMovementResponse, string>} */
export function useReverseMovement() {
  return useApiMutation('invoice:changed', movementId => ({
    method: 'POST',
    url: `/desk/money-movements/${movementId}/reverse`,
  }));
}
