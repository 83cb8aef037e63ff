import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useCenter } from '../../../api/dashboards/home';
import { useToday } from '../../../hooks/useCenterTime';
import { isPositiveAmount } from '../../../lib/money';
import { capitalizeText, joinDetails } from '../../../lib/text';
import ChargeRow from '../../accounts/charges/ChargeRow';
import RowGroup from '../../ui/RowGroup';
import SummaryCard from '../../ui/SummaryCard';
import { describeBalanceDue } from './balanceLabels';

/**
 * The balance on Home and Billing, whose button opens the oldest invoice due. With nothing due, it is
 * one plain row. `summary` is either screen's response.
 */
export default function BalanceSummaryCard({ label, captionPrefix, summary }) {
  const navigation = useNavigation();
  const today = useToday();
  const { acceptsCards, currency } = useCenter();
  const { balance, nextDueInvoiceId, openInvoiceCount, overdueAmount } =
    summary;

  function openOldestInvoice() {
    navigation.navigate(acceptsCards ? 'Payment' : 'InvoiceDetail', {
      invoiceId: nextDueInvoiceId,
    });
  }

  if (openInvoiceCount === 0)
    return (
      <RowGroup>
        <ChargeRow
          icon={CircleCheck}
          tone="success"
          title="Nothing to pay"
          subtitle={label}
          amount={balance}
          currency={currency}
        />
      </RowGroup>
    );
  return (
    <SummaryCard
      label={label}
      amount={balance}
      currency={currency}
      caption={capitalizeText(
        joinDetails(
          captionPrefix,
          describeBalanceDue(summary, currency, today),
        ),
      )}
      tone={isPositiveAmount(overdueAmount) ? 'alert' : undefined}
      action={{
        title: acceptsCards ? 'Pay now' : 'How to pay',
        onPress: openOldestInvoice,
      }}
    />
  );
}
