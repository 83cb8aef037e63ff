import { useNavigation } from '@react-navigation/native';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import { capitalizeText } from '../../../lib/text';
import Badge from '../../ui/Badge';
import Caption from '../../ui/Caption';
import Column from '../../ui/Column';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import Text from '../../ui/Text';
import {
  PAYMENT_METHODS,
  formatPaymentDate,
  getPaymentOutcome,
} from './paymentLabels';

export default function PaymentHistory({ payments }) {
  if (payments.length === 0) return null;
  return (
    <>
      <SectionLabel title="Payments" />
      <RowGroup>
        {payments.map(payment => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      </RowGroup>
    </>
  );
}

function PaymentRow({ payment }) {
  const navigation = useNavigation();
  const { currency, excessAmount, movementId } = payment;
  const method = PAYMENT_METHODS[payment.method];
  const { label, tone } = getPaymentOutcome(payment);
  const amount = formatMoney(payment.amount, currency);
  const detail = payment.failureReason ?? payment.providerPaymentId;
  return (
    <ListRow
      icon={method.icon}
      tone={tone}
      title={method.label}
      subtitle={formatPaymentDate(payment)}
      trailing={
        <Column gap="xs" align="flex-end">
          <Text variant="rowTitle">{amount}</Text>
          <Badge label={capitalizeText(label)} tone={tone} />
        </Column>
      }
      onPress={
        movementId && (() => navigation.navigate('Receipt', { movementId }))
      }
    >
      {Boolean(detail) && <Caption>{detail}</Caption>}
      {isPositiveAmount(excessAmount) && (
        <Caption>{`${formatMoney(excessAmount, currency)} of it became credit`}</Caption>
      )}
      {movementId && (
        <Text variant="caption" weight="semibold" color="primary">
          View receipt
        </Text>
      )}
    </ListRow>
  );
}
