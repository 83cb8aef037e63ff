import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { formatMoney } from '../../lib/money';
import InvoiceChargesCard from '../billing/invoices/InvoiceChargesCard';
import RefreshError from '../layout/RefreshError';
import BottomSheet from '../ui/BottomSheet';
import Footnote from '../ui/Footnote';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import Text from '../ui/Text';

const TITLE = 'Next invoice so far';

export default function NextInvoiceCard({ chargesQuery, onOpenUsage }) {
  const [isOpen, setIsOpen] = useState(false);
  const charges = chargesQuery.data;
  const closeSheet = () => setIsOpen(false);

  if (!charges) {
    return (
      <RefreshError
        query={chargesQuery}
        title="We couldn't work out the next invoice"
      />
    );
  }
  if (charges.lines.length === 0) return null;
  return (
    <>
      <RowGroup>
        <ListRow
          icon={ReceiptText}
          tone="neutral"
          title={TITLE}
          subtitle="Plan, extras and tax"
          trailing={
            <Text variant="heading">
              {formatMoney(charges.total, charges.currency)}
            </Text>
          }
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <BottomSheet title={TITLE} visible={isOpen} onClose={closeSheet}>
        <InvoiceChargesCard
          invoice={charges}
          onOpenUsage={params => {
            closeSheet();
            onOpenUsage(params);
          }}
        />
        <Footnote>Later extras and charges are added.</Footnote>
      </BottomSheet>
    </>
  );
}
