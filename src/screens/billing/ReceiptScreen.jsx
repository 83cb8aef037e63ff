import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMovement } from '../../api/billing/moneyMovements';
import { usePayment } from '../../api/billing/payments';
import { getMovementTitle } from '../../components/billing/movements/movementLabels';
import { PAYMENT_METHODS } from '../../components/billing/payments/paymentLabels';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Amount from '../../components/ui/Amount';
import Button from '../../components/ui/Button';
import DetailRow from '../../components/ui/DetailRow';
import IconHeading from '../../components/ui/IconHeading';
import RowGroup from '../../components/ui/RowGroup';
import { formatDate } from '../../lib/dates';
import { formatMoney } from '../../lib/money';

/** Takes a `movementId`, or the `paymentId` of one of the movement's payments. */
export default function ReceiptScreen({ navigation, route }) {
  const paymentQuery = usePayment(route.params.paymentId);
  const movementId = route.params.movementId ?? paymentQuery.data?.movementId;
  const movementQuery = useMovement(movementId);
  return (
    <Screen footer={<Button title="Done" onPress={navigation.goBack} />}>
      <QueryContent query={paymentQuery.isError ? paymentQuery : movementQuery}>
        {movement => <Receipt movement={movement} />}
      </QueryContent>
    </Screen>
  );
}

function Receipt({ movement }) {
  const { amount, currency, method, reference, reversedAt } = movement;
  return (
    <>
      <IconHeading
        icon={reversedAt ? Undo2 : Check}
        tone={reversedAt ? 'neutral' : 'success'}
        filled
        title={getMovementTitle(movement)}
      >
        <Amount amount={amount} currency={currency} align="center" />
      </IconHeading>
      <RowGroup>
        <DetailRow
          label="Date"
          value={formatDate(movement.occurredAt, 'MMM d, yyyy')}
        />
        {method && (
          <DetailRow label="Method" value={PAYMENT_METHODS[method].label} />
        )}
        {reference && <DetailRow label="Reference" value={reference} />}
        {movement.allocations.map(allocation => (
          <DetailRow
            key={allocation.invoiceId}
            label={allocation.invoiceNumber}
            value={formatMoney(allocation.amount, currency)}
          />
        ))}
      </RowGroup>
    </>
  );
}
