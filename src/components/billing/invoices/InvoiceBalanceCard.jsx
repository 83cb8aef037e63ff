import { formatMoney } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import MemberRow from '../../ui/MemberRow';
import RowGroup from '../../ui/RowGroup';

/** Identifies the invoice that a Desk form acts on. */
export default function InvoiceBalanceCard({ invoice }) {
  const { member, number, balance, currency } = invoice;
  return (
    <RowGroup>
      <MemberRow
        member={member}
        subtitle={joinDetails(number, `${formatMoney(balance, currency)} due`)}
      />
    </RowGroup>
  );
}
