import { useNavigation } from '@react-navigation/native';
import { useReopenTicket, useResolveTicket } from '../../api/help/tickets';
import { isPositiveAmount } from '../../lib/money';
import Button from '../ui/Button';
import CellRow from '../ui/CellRow';
import MutationButton from '../ui/MutationButton';

/** For an open ticket. `lastSequence` is that of the newest message on screen. */
export default function DeskTicketActions({
  ticket: { id, charge },
  lastSequence,
}) {
  const navigation = useNavigation();
  const resolveTicket = useResolveTicket(id);
  const reopenTicket = useReopenTicket(id);
  const canCredit =
    charge &&
    charge.invoiceStatus !== 'void' &&
    isPositiveAmount(charge.line.amount);
  return (
    <CellRow>
      {canCredit && (
        <Button
          title="Credit note"
          variant="outline"
          compact
          requiresConnection
          onPress={() =>
            navigation.navigate('NewCreditNote', {
              invoiceId: charge.invoiceId,
              lineId: charge.line.id,
            })
          }
        />
      )}
      <MutationButton
        title="Mark resolved"
        variant="tonal"
        compact
        mutation={resolveTicket}
        variables={lastSequence}
        successMessage="Marked as resolved"
        undo={() => reopenTicket.mutateAsync()}
      />
    </CellRow>
  );
}
