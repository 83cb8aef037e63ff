import { isNegativeAmount } from '../../lib/money';
import CreditNoteCallout from '../billing/invoices/CreditNoteCallout';
import InvoiceChargesCard from '../billing/invoices/InvoiceChargesCard';
import QueryFallback from '../layout/QueryFallback';
import BottomSheet from '../ui/BottomSheet';
import Footnote from '../ui/Footnote';
import Skeleton from '../ui/Skeleton';

/** The lines of a company's next invoice. Open while mounted. */
export default function NextInvoiceSheet({
  chargesQuery,
  onOpenUsage,
  onClose,
}) {
  const charges = chargesQuery.data;

  function openUsage(params) {
    onClose();
    onOpenUsage(params);
  }

  return (
    <BottomSheet title="Next invoice so far" visible onClose={onClose}>
      {charges ? (
        <>
          <InvoiceChargesCard invoice={charges} onOpenUsage={openUsage} />
          {isNegativeAmount(charges.total) && <CreditNoteCallout />}
          <Footnote>Later extras and charges are added.</Footnote>
        </>
      ) : (
        <QueryFallback
          query={chargesQuery}
          skeleton={<Skeleton rowCount={3} />}
        />
      )}
    </BottomSheet>
  );
}
