import { countDaysBetween, formatDayDistance } from '../../../lib/dates';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import { formatCount, joinDetails } from '../../../lib/text';

/** Returns SummaryCard's `label`, `caption` and `tone` for a balance with open invoices. */
export function describeBalance(summary, { company, currency, today }) {
  const { balance, nextDueAmount, nextDueDate } = summary;
  // From the date, since an invoice can become overdue while `summary` is cached.
  const overdueDayCount = countDaysBetween(nextDueDate, today);
  if (overdueDayCount > 0) {
    return {
      tone: 'alert',
      label: `${formatCount(overdueDayCount, 'day')} overdue`,
      caption: describeOverdueBalance(summary, currency),
    };
  }
  const dueText = `due ${formatDayDistance(nextDueDate, today)}`;
  return {
    label: company,
    caption: joinDetails(
      'Balance',
      nextDueAmount === balance
        ? dueText
        : `${formatMoney(nextDueAmount, currency)} ${dueText}`,
    ),
  };
}

function describeOverdueBalance(
  { balance, overdueAmount, openInvoiceCount },
  currency,
) {
  const isPartlyOverdue =
    isPositiveAmount(overdueAmount) && overdueAmount !== balance;
  if (isPartlyOverdue)
    return `Balance · ${formatMoney(overdueAmount, currency)} overdue`;
  return joinDetails(
    'Balance due',
    openInvoiceCount > 1 && formatCount(openInvoiceCount, 'invoice'),
  );
}
