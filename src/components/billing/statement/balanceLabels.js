import { formatDayDistance } from '../../../lib/dates';
import { formatMoney, isPositiveAmount } from '../../../lib/money';

/** Completes a sentence about a balance with open invoices. Names an amount unless all of it has one due date. */
export function describeBalanceDue(summary, currency, today) {
  const { balance, nextDueAmount, nextDueDate, overdueAmount } = summary;
  const dueText = `${nextDueDate < today ? 'was due' : 'due'} ${formatDayDistance(nextDueDate, today)}`;
  if (nextDueAmount === balance) return dueText;
  if (isPositiveAmount(overdueAmount))
    return `${formatMoney(overdueAmount, currency)} overdue`;
  return `${formatMoney(nextDueAmount, currency)} ${dueText}`;
}
