import { formatMoney, isPositiveAmount } from '../../../lib/money';

/** An outgoing movement reduces the total of its list. */
export const MOVEMENT_KINDS = {
  payment: { name: 'Payment', title: 'Payment received' },
  deposit: { name: 'Deposit', title: 'Deposit received' },
  deposit_release: {
    name: 'Deposit release',
    title: 'Deposit released',
    isOutgoing: true,
  },
  refund: { name: 'Refund', title: 'Refund sent', isOutgoing: true },
};

export function getMovementTitle({ kind, reversedAt }) {
  const { name, title } = MOVEMENT_KINDS[kind];
  return reversedAt ? `${name} reversed` : title;
}

export function describeDebt(balance, currency) {
  return isPositiveAmount(balance)
    ? `Owes ${formatMoney(balance, currency)}`
    : 'Owes nothing';
}

/** Returns an amount field's initial text, which is blank for zero. It has no group separator, which an edit could turn into a decimal comma. */
export function getDefaultAmount(amount) {
  return isPositiveAmount(amount) ? amount : '';
}
