import { formatMonthAndYear } from '../../../lib/dates';
import { buildInvoiceLink } from '../recordLinks';

const PAYMENT_NOUNS = {
  card: 'card payment',
  cash: 'cash payment',
  check: 'check',
  transfer: 'transfer',
};

export const BILLING_SENTENCES = {
  billing_run_started: ({ newValues }, format) => ({
    text: 'started billing',
    name: formatMonthAndYear(newValues.month),
    details: [`Due ${format.date(newValues.dueDate)}`],
  }),
  credit_note_issued: ({ newValues, recordId, companyName }, format) => ({
    text: 'issued credit note',
    name: newValues.number,
    suffix: `, ${format.money(newValues.total)}`,
    details: [companyName],
    link: {
      routeName: 'CreditNote',
      params: { creditNoteId: recordId },
      permission: 'billing',
    },
  }),
  invoice_issued: (event, format) => ({
    ...describeInvoice('issued', event, format),
    details: [event.companyName],
  }),
  invoice_resent: (event, format) => ({
    ...describeInvoice('resent', event, format),
    details: [event.companyName],
  }),
  invoice_voided: (event, format) => ({
    ...describeInvoice('voided', event, format),
    details: [event.newValues.voidReason],
  }),
  payment_recorded: (event, format) =>
    describePayment('recorded', event, format),
  payment_reversed: (event, format) =>
    describePayment('reversed', event, format),
  reminder_sent: (event) => ({
    text: 'sent a reminder for',
    name: event.invoiceNumber,
    details: [event.companyName],
    link: buildInvoiceLink(event),
  }),
  suggestion_dismissed: () => ({ text: 'dismissed a possibly missing charge' }),
};

function describeInvoice(verb, event, format) {
  return {
    text: verb,
    name: event.invoiceNumber,
    suffix: `, ${format.money(event.newValues.total)}`,
    link: buildInvoiceLink(event),
  };
}

function describePayment(verb, event, format) {
  const { amount, method } = event.newValues;
  return {
    text: `${verb} a ${format.money(amount)} ${PAYMENT_NOUNS[method] ?? 'payment'} from`,
    name: event.companyName,
    details: [event.invoiceNumber],
    link: buildInvoiceLink(event),
  };
}
