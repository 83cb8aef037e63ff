import { useNavigation } from '@react-navigation/native';
import RowGroup from '../../ui/RowGroup';
import InvoiceLineRow from './InvoiceLineRow';
import InvoiceTotals from './InvoiceTotals';

/**
 * The lines and totals of an invoice or a preview. An overage line opens the usage of `member` as staff,
 * or without one, the signed-in member's own. `onOpenUsage` is called first.
 */
export default function InvoiceChargesCard({ invoice, member, onOpenUsage }) {
  const navigation = useNavigation();

  function openUsage({ serviceCode, month }) {
    onOpenUsage?.();
    navigation.navigate('UsageEntries', { serviceCode, month, member });
  }

  return (
    <RowGroup>
      {invoice.lines.map((line, index) => (
        <InvoiceLineRow
          key={index}
          line={line}
          currency={invoice.currency}
          onOpenUsage={line.serviceCode ? () => openUsage(line) : undefined}
        />
      ))}
      <InvoiceTotals invoice={invoice} />
    </RowGroup>
  );
}
