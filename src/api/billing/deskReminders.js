/** @import { Mutation } from '../client/requestHooks' */
/** @import { DeliveryResponse } from '../schema' */
import { useApiMutation } from '../client/requestHooks';

/** @returns {Mutation<DeliveryResponse, void>} */
export function useRemindInvoice(invoiceId) {
  return useApiMutation('invoice:changed', () => ({
    method: 'POST',
    url: `/desk/invoices/${invoiceId}/remind`,
  }));
}

/** @returns {Mutation<DeliveryResponse, void>} */
export function useResendInvoice(invoiceId) {
  return useApiMutation('invoice:changed', () => ({
    method: 'POST',
    url: `/desk/invoices/${invoiceId}/resend`,
  }));
}

/** @returns {Mutation<DeliveryResponse, string>} */
export function useRemindCompany() {
  return useApiMutation('invoice:changed', companyId => ({
    method: 'POST',
    url: `/desk/companies/${companyId}/remind`,
  }));
}
