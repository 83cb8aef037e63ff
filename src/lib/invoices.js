import { isPositiveAmount } from './money';

export function isInvoiceOpen({ status }) {
  return status === 'unpaid' || status === 'overdue';
}

export function isInvoicePartlyPaid(invoice) {
  return isInvoiceOpen(invoice) && isPositiveAmount(invoice.paidAmount);
}
