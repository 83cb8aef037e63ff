import { StyleSheet } from 'react-native';
import { formatMoney } from '../../../lib/money';
import { capitalizeText } from '../../../lib/text';
import { spacing } from '../../../theme/metrics';
import Badge from '../../ui/Badge';
import Button from '../../ui/Button';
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

/** `getAction` returns the Button props of a payment's row, or a falsy value for none. */
export default function PaymentHistory({ payments, getAction }) {
  if (payments.length === 0) return null;
  return (
    <>
      <SectionLabel title="Payments" />
      <RowGroup>
        {payments.map(payment => (
          <PaymentRow
            key={payment.id}
            payment={payment}
            action={getAction(payment)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function PaymentRow({ payment, action }) {
  const method = PAYMENT_METHODS[payment.method];
  const { label, tone } = getPaymentOutcome(payment);
  const amount = formatMoney(payment.amount, payment.currency);
  const detail = payment.failureReason ?? payment.providerPaymentId;
  return (
    <>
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
      >
        {Boolean(detail) && <Caption>{detail}</Caption>}
      </ListRow>
      {action && (
        <Button
          variant="outline"
          compact
          aria-label={`${action.title}: ${method.label}, ${amount}`}
          style={styles.action}
          {...action}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { marginHorizontal: spacing.card, marginBottom: spacing.card },
});
