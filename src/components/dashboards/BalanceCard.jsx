import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useCenterTime';
import { formatDayDistance } from '../../lib/dates';
import { formatMoney, isPositiveAmount } from '../../lib/money';
import { capitalizeText } from '../../lib/text';
import { sizes, spacing } from '../../theme/metrics';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import SummaryCard from '../ui/SummaryCard';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** Names an amount unless the whole balance has one due date. */
function describeDueDate(home, today) {
  const { balance, center, nextDueAmount, nextDueDate, overdueAmount } = home;
  if (!nextDueDate) return 'Nothing to pay';
  const dueText = `${nextDueDate < today ? 'was due' : 'due'} ${formatDayDistance(nextDueDate, today)}`;
  if (nextDueAmount === balance) return capitalizeText(dueText);
  if (isPositiveAmount(overdueAmount))
    return `${formatMoney(overdueAmount, center.currency)} overdue`;
  return `${formatMoney(nextDueAmount, center.currency)} ${dueText}`;
}

export default function BalanceCard({ home }) {
  const navigation = useNavigation();
  const today = useToday();
  const { balance, center, nextDueDate, nextDueInvoiceId, openInvoiceCount } =
    home;

  function openPayment() {
    if (openInvoiceCount > 1) navigation.navigate('Billing');
    else
      navigation.navigate(center.acceptsCards ? 'Payment' : 'InvoiceDetail', {
        invoiceId: nextDueInvoiceId,
      });
  }

  return (
    // Not one accessibility element, which would hide the button inside it.
    <Touchable
      accessible={false}
      role="none"
      onPress={() => navigation.navigate('Billing')}
    >
      <SummaryCard
        label="Balance due"
        amount={balance}
        currency={center.currency}
      >
        <Row justify="space-between" wrap style={styles.footer}>
          <Row gap="label">
            <Icon
              icon={nextDueDate ? Clock : CircleCheck}
              color="onGradient"
              size={sizes.iconSmall}
            />
            <Text variant="caption" weight="semibold" color="onGradient">
              {describeDueDate(home, today)}
            </Text>
          </Row>
          {openInvoiceCount > 0 && (
            <Button
              title={center.acceptsCards ? 'Pay now' : 'How to pay'}
              variant="inverse"
              compact
              requiresConnection
              onPress={openPayment}
            />
          )}
        </Row>
      </SummaryCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignContent: 'center',
    minHeight: sizes.touchTarget,
    marginTop: spacing.xs,
  },
});
