import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useToday } from '../../hooks/useCenterTime';
import { capitalizeText } from '../../lib/text';
import { describeBalanceDue } from '../billing/statement/balanceLabels';
import BalanceSummaryCard from '../billing/statement/BalanceSummaryCard';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import Touchable from '../ui/Touchable';

export default function BalanceCard({ home }) {
  const navigation = useNavigation();
  const today = useToday();
  const { balance, center, member, nextDueInvoiceId, openInvoiceCount } = home;
  const openBilling = () => navigation.navigate('Billing');

  function openPayment() {
    if (openInvoiceCount > 1) openBilling();
    else
      navigation.navigate(center.acceptsCards ? 'Payment' : 'InvoiceDetail', {
        invoiceId: nextDueInvoiceId,
      });
  }

  // The server sends such a member a balance of zero, whatever the company owes.
  if (!member.isBillingContact) {
    return (
      <RowGroup>
        <ListRow
          icon={ReceiptText}
          tone="neutral"
          title={member.company}
          subtitle="See who handles the invoices"
          onPress={openBilling}
        />
      </RowGroup>
    );
  }
  return (
    // Not one accessibility element, which would hide the button inside it.
    <Touchable accessible={false} role="none" onPress={openBilling}>
      <BalanceSummaryCard
        label="Balance due"
        balance={balance}
        caption={
          openInvoiceCount > 0
            ? capitalizeText(describeBalanceDue(home, center.currency, today))
            : 'Nothing to pay'
        }
        action={
          openInvoiceCount > 0 && {
            title: center.acceptsCards ? 'Pay now' : 'How to pay',
            onPress: openPayment,
          }
        }
      />
    </Touchable>
  );
}
