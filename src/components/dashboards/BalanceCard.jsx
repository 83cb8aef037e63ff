import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/useCenterTime';
import { formatDayDistance } from '../../lib/dates';
import { sizes, spacing } from '../../theme/metrics';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import SummaryCard from '../ui/SummaryCard';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

function describeDueDate(dueDate, today) {
  if (!dueDate) return 'Nothing to pay';
  return `${dueDate < today ? 'Was due' : 'Due'} ${formatDayDistance(dueDate, today)}`;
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
              {describeDueDate(nextDueDate, today)}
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
