import { formatMoney } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import Avatar from '../../ui/Avatar';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';

/** Identifies the invoice that a Desk form acts on. */
export default function InvoiceBalanceCard({ invoice }) {
  const { member, number, balance, currency } = invoice;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar member={member} />}
        title={member.name}
        subtitle={joinDetails(number, `${formatMoney(balance, currency)} due`)}
      />
    </RowGroup>
  );
}
