import { formatMonthAndYear } from '../../../lib/dates';
import { buildInvoiceLink } from '../recordLinks';

const PAYMENT_NOUNS = {
  card: 'card payment',
  cash: 'cash payment',
  check: 'check',
  transfer: 'transfer',
};

const MOVEMENT_PHRASES = {
  deposit: 'deposit from',
  deposit_release: 'deposit release for',
  refund: 'refund to',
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
    details: [companyName, newValues.reason],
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
  payment_resolved: (event, format) => ({
    text: `recorded a ${format.money(event.newValues.amount)} card payment from`,
    name: event.companyName,
    suffix:
      event.newValues.status === 'succeeded'
        ? ' as charged'
        : ' as not charged',
    details: [event.invoiceNumber],
    link: buildInvoiceLink(event),
  }),
  reminder_sent: event => ({
    text: 'sent a reminder for',
    name: event.invoiceNumber,
    details: [event.companyName],
    link: buildInvoiceLink(event),
  }),
  movement_recorded: (event, format) =>
    describeMovement('recorded', event, format),
  movement_reversed: (event, format) =>
    describeMovement('reversed', event, format),
  payment_recorded: (event, format) => ({
    text: `recorded ${describeMoney(event.newValues, format)}`,
    name: event.companyName,
    details: [event.invoiceNumber],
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

function describeMovement(verb, { newValues, companyName, recordId }, format) {
  return {
    text: `${verb} ${describeMoney(newValues, format)}`,
    name: companyName,
    link: {
      routeName: 'Receipt',
      params: { movementId: recordId },
      permission: 'billing',
    },
  };
}

function describeMoney({ kind, amount, method }, format) {
  const phrase = MOVEMENT_PHRASES[kind] ?? `${PAYMENT_NOUNS[method]} from`;
  return `a ${format.money(amount)} ${phrase}`;
}
