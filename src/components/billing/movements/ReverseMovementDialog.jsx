import {
  useReversalPreview,
  useReverseMovement,
} from '../../../api/billing/deskMovements';
import { formatMoney } from '../../../lib/money';
import ConfirmDialog from '../../ui/ConfirmDialog';
import MutationDialog from '../../ui/MutationDialog';
import { MOVEMENT_KINDS } from './movementLabels';

function describeReversal(movement, preview) {
  const formatAmount = amount => formatMoney(amount, preview.currency);
  const describeChange = (name, before, after) =>
    before !== after &&
    `${name} goes from ${formatAmount(before)} to ${formatAmount(after)}.`;
  const effects = [
    ...preview.reopenedInvoices.map(
      ({ number, balance }) =>
        `${number} will have ${formatAmount(balance)} due.`,
    ),
    describeChange('Credit', preview.creditBefore, preview.creditAfter),
    describeChange('The deposit', preview.depositBefore, preview.depositAfter),
  ];
  const remark =
    movement.method === 'card' && movement.kind === 'payment'
      ? 'This sends no money. Use it after a chargeback, or a refund through your card provider.'
      : 'This moves no money, and stays in the history.';
  return `${effects.filter(Boolean).join('\n')}\n\n${movement.companyName} is told. ${remark}`.trim();
}

export default function ReverseMovementDialog({ movement, onClose }) {
  const previewQuery = useReversalPreview(movement.id);
  const reverseMovement = useReverseMovement();
  const { name } = MOVEMENT_KINDS[movement.kind];
  const noun = name.toLowerCase();
  const title = `Reverse this ${formatMoney(movement.amount, movement.currency)} ${noun}?`;

  if (!previewQuery.data)
    return (
      <ConfirmDialog
        title={title}
        message={
          previewQuery.isError
            ? 'Nothing was changed.'
            : 'Checking what this changes…'
        }
        error={previewQuery.error}
        closeTitle="Close"
        onClose={onClose}
      />
    );
  return (
    <MutationDialog
      title={title}
      message={describeReversal(movement, previewQuery.data)}
      mutation={reverseMovement}
      variables={movement.id}
      confirmTitle={`Reverse ${noun}`}
      successMessage={`${name} reversed`}
      onClose={onClose}
    />
  );
}
