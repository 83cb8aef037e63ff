import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { formatMoney } from '../../lib/money';
import RefreshError from '../layout/RefreshError';
import ListRow from '../ui/ListRow';
import RowGroup from '../ui/RowGroup';
import Text from '../ui/Text';
import NextInvoiceSheet from './NextInvoiceSheet';

export default function NextInvoiceCard({ chargesQuery, onOpenUsage }) {
  const [isOpen, setIsOpen] = useState(false);
  const charges = chargesQuery.data;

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
          title="Next invoice so far"
          subtitle="Fees, extras and tax"
          trailing={
            <Text variant="heading">
              {formatMoney(charges.total, charges.currency)}
            </Text>
          }
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <NextInvoiceSheet
          chargesQuery={chargesQuery}
          onOpenUsage={onOpenUsage}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
