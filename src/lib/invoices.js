export function isInvoiceOpen({ status }) {
  return status === 'unpaid' || status === 'overdue';
}
