import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useHome } from '../../../api/dashboards/home';
import { useHasPermission } from '../../../hooks/usePermissions';
import { formatDate, formatPeriodName } from '../../../lib/dates';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import ChargeRow from '../../accounts/charges/ChargeRow';
import Amount from '../../ui/Amount';
import DetailRow from '../../ui/DetailRow';
import IconHeading from '../../ui/IconHeading';
import RowGroup from '../../ui/RowGroup';
import SectionLabel from '../../ui/SectionLabel';
import Text from '../../ui/Text';
import CompanyLinkCard from '../invoices/CompanyLinkCard';
import { useOpenInvoice } from '../invoices/useOpenInvoice';
import { PAYMENT_METHODS } from '../payments/paymentLabels';
import { getMovementTitle } from './movementLabels';

export default function Receipt({ movement }) {
  const hasBilling = useHasPermission('billing');
  const { balance } = useHome().data;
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
        {reversedAt && (
          <Text color="textMuted" align="center">
            {`Reception reversed it on ${formatDate(reversedAt)}.`}
          </Text>
        )}
      </IconHeading>
      {hasBilling && (
        <CompanyLinkCard
          company={{ id: movement.companyId, name: movement.companyName }}
        />
      )}
      <RowGroup>
        <DetailRow
          label="Date"
          value={formatDate(movement.occurredAt, 'MMM d, yyyy')}
        />
        {method && (
          <DetailRow label="Method" value={PAYMENT_METHODS[method].label} />
        )}
        {Boolean(reference) && (
          <DetailRow label="Reference" value={reference} />
        )}
        {!hasBilling && (
          <DetailRow
            label="Balance now"
            value={formatMoney(balance, currency)}
          />
        )}
      </RowGroup>
      <AllocationSection movement={movement} />
    </>
  );
}

function AllocationSection({ movement }) {
  const openInvoice = useOpenInvoice();
  const { allocations, creditAmount, currency, reversedAt } = movement;
  const hasCredit = isPositiveAmount(creditAmount);
  if (allocations.length === 0 && !hasCredit) return null;
  return (
    <>
      <SectionLabel title={reversedAt ? 'Had gone to' : 'Went to'} />
      <RowGroup>
        {allocations.map(allocation => (
          <ChargeRow
            key={allocation.invoiceId}
            title={allocation.invoiceNumber}
            subtitle={formatPeriodName(allocation)}
            amount={allocation.amount}
            currency={currency}
            onPress={() => openInvoice(allocation.invoiceId)}
          />
        ))}
        {hasCredit && (
          <ChargeRow title="Credit" amount={creditAmount} currency={currency} />
        )}
      </RowGroup>
    </>
  );
}
