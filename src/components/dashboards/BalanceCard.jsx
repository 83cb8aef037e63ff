import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import BalanceSummaryCard from '../billing/statement/BalanceSummaryCard';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';

export default function BalanceCard({ home }) {
  const navigation = useNavigation();
  const { member } = home;
  const openBilling = () => navigation.navigate('Billing');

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
  return <BalanceSummaryCard summary={home} onPress={openBilling} />;
}
