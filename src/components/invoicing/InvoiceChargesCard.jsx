import { formatMoney } from '../../lib/money';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import Text from '../ui/Text';
import InvoiceTotals from './InvoiceTotals';

export default function InvoiceChargesCard({ invoice }) {
  return (
    <RowGroup>
      {invoice.lines.map((line, index) => (
        <ListRow
          key={index}
          title={line.description}
          subtitle={`${line.quantity} × ${formatMoney(line.unitPrice, invoice.currency)}`}
          trailing={
            <Text variant="rowTitle">
              {formatMoney(line.amount, invoice.currency)}
            </Text>
          }
        />
      ))}
      <InvoiceTotals invoice={invoice} />
    </RowGroup>
  );
}
