import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet } from 'react-native';
import { formatPeriodName } from '../../../lib/dates';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import { opacities } from '../../../theme/metrics';
import ChargeRow from '../../accounts/charges/ChargeRow';
import Column from '../../ui/Column';
import Footnote from '../../ui/Footnote';
import Icon from '../../ui/Icon';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';

/** Where a payment that is not yet recorded would go. It is faded while it `isOutdated` by the form. */
export default function PaymentSplit({ preview, isOutdated }) {
  const { allocations, creditAmount, currency, remainingBalance } = preview;
  const hasCredit = isPositiveAmount(creditAmount);
  return (
    <Column gap="md" style={isOutdated && styles.outdated}>
      <SectionLabel title="Goes to" />
      <RowGroup>
        {allocations.map(allocation => (
          <AllocationRow
            key={allocation.invoiceId}
            allocation={allocation}
            currency={currency}
          />
        ))}
        {hasCredit && (
          <ChargeRow
            leading={<Icon icon={Wallet} color="primary" />}
            title="Credit"
            subtitle="Comes off the next invoice"
            amount={creditAmount}
            currency={currency}
          />
        )}
      </RowGroup>
      {hasCredit && isPositiveAmount(remainingBalance) && (
        <Footnote>
          An invoice is left out while a card payment on it is pending.
        </Footnote>
      )}
    </Column>
  );
}

function AllocationRow({ allocation, currency }) {
  const { amount, invoiceNumber, remainingBalance } = allocation;
  const isPartial = isPositiveAmount(remainingBalance);
  return (
    <ChargeRow
      leading={
        isPartial ? (
          <Icon icon={Clock} />
        ) : (
          <Icon icon={CircleCheck} color="success" />
        )
      }
      title={invoiceNumber}
      subtitle={joinDetails(
        formatPeriodName(allocation),
        isPartial
          ? `${formatMoney(remainingBalance, currency)}\u00a0left`
          : 'paid\u00a0in\u00a0full',
      )}
      amount={amount}
      currency={currency}
    />
  );
}

const styles = StyleSheet.create({ outdated: { opacity: opacities.disabled } });
