export const MOVEMENT_KINDS = {
  payment: { name: 'Payment', title: 'Payment received' },
  deposit: { name: 'Deposit', title: 'Deposit received' },
  deposit_release: { name: 'Deposit release', title: 'Deposit released' },
  refund: { name: 'Refund', title: 'Refund sent' },
};

export function getMovementTitle({ kind, reversedAt }) {
  const { name, title } = MOVEMENT_KINDS[kind];
  return reversedAt ? `${name} reversed` : title;
}
