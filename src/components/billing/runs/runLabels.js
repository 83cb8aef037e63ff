import { formatMonthName, shiftMonth } from '../../../lib/dates';
import { formatAbsoluteMoney, isPositiveAmount } from '../../../lib/money';
import { formatCount } from '../../../lib/text';

/** Counts the documents of a run or of its preview. */
export function formatDocumentCounts({ invoiceCount, creditNoteCount }) {
  const invoices = formatCount(invoiceCount, 'invoice');
  if (creditNoteCount === 0) return invoices;
  const creditNotes = formatCount(creditNoteCount, 'credit note');
  return invoiceCount === 0 ? creditNotes : `${invoices} and ${creditNotes}`;
}

export function hasDocuments({ invoiceCount, creditNoteCount }) {
  return invoiceCount > 0 || creditNoteCount > 0;
}

export function formatPreviousMonth(month) {
  return formatMonthName(shiftMonth(month, -1));
}

export function formatDifference(difference, currency) {
  const direction = isPositiveAmount(difference) ? 'more' : 'less';
  return `${formatAbsoluteMoney(difference, currency)} ${direction}`;
}
