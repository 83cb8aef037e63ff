import { isPositiveAmount } from './money';

export function isInvoiceOpen({ status }) {
  return status === 'unpaid' || status === 'overdue';
}

export function isInvoicePartlyPaid(invoice) {
  return isInvoiceOpen(invoice) && isPositiveAmount(invoice.paidAmount);
}

/** Returns a Desk invoice's company as printed. An invoice of 1.0.0 can name a person alone. */
export function getBilledCompany({ companyId, member }) {
  return { id: companyId, name: member.company || member.name };
}

/** An opening balance is untaxed, which the invoice form cannot repeat. */
export function isInvoiceReissuable({ status, lines }) {
  return (
    status === 'void' && lines.every(line => line.kind !== 'opening_balance')
  );
}
