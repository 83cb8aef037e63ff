import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet } from 'react-native';
import { useCenter, useCurrentMember } from '../../../api/dashboards/home';
import { useToday } from '../../../hooks/useCenterTime';
import { formatMoney } from '../../../lib/money';
import Caption from '../../ui/Caption';
import Card from '../../ui/Card';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import SummaryCard from '../../ui/SummaryCard';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { describeBalance } from './balanceLabels';

/**
 * The balance on Home and Billing, whose button opens the oldest invoice due. With nothing due, it is
 * one plain row. `summary` is either screen's response.
 */
export default function BalanceSummaryCard({ summary, onPress }) {
  const navigation = useNavigation();
  const today = useToday();
  const { acceptsCards, currency } = useCenter();
  const { company } = useCurrentMember();
  const { balance, nextDueInvoiceId, openInvoiceCount } = summary;

  function openOldestInvoice() {
    navigation.navigate(acceptsCards ? 'Payment' : 'InvoiceDetail', {
      invoiceId: nextDueInvoiceId,
    });
  }

  if (openInvoiceCount === 0)
    return (
      <ZeroBalanceRow
        amountText={formatMoney(balance, currency)}
        onPress={onPress}
      />
    );

  const card = (
    <SummaryCard
      {...describeBalance(summary, { company, currency, today })}
      amount={balance}
      currency={currency}
      action={{
        title: acceptsCards ? 'Pay now' : 'How to pay',
        onPress: openOldestInvoice,
      }}
    />
  );
  if (!onPress) return card;
  return (
    // Not one accessibility element, which would hide the button inside it.
    <Touchable accessible={false} role="none" onPress={onPress}>
      {card}
    </Touchable>
  );
}

function ZeroBalanceRow({ amountText, onPress }) {
  return (
    <Card onPress={onPress}>
      <Row>
        <Icon icon={CircleCheck} color="success" />
        <Row gap="xs" justify="space-between" wrap style={styles.texts}>
          <Text variant="rowTitle">Nothing to pay</Text>
          <Caption>Balance {amountText}</Caption>
        </Row>
        {onPress && <Icon icon={ChevronRight} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
