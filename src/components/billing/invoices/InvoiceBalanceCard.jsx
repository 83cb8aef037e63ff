import { getBilledCompany } from '../../../lib/invoices';
import { formatMoney } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import CompanyAvatar from '../../accounts/companies/CompanyAvatar';
import ListRow from '../../ui/ListRow';
import RowGroup from '../../ui/RowGroup';

/** Identifies the invoice that a Desk form acts on. */
export default function InvoiceBalanceCard({ invoice }) {
  const { number, balance, currency } = invoice;
  const company = getBilledCompany(invoice);
  return (
    <RowGroup>
      <ListRow
        leading={<CompanyAvatar company={company} />}
        title={company.name}
        subtitle={joinDetails(number, `${formatMoney(balance, currency)} due`)}
      />
    </RowGroup>
  );
}
