import { useCreditLimits } from '../../../api/billing/deskCreditNotes';
import { useDeskInvoice } from '../../../api/billing/deskInvoices';
import CreditNoteForm from '../../../components/billing/creditNotes/CreditNoteForm';
import QueryScreen from '../../../components/layout/QueryScreen';

export default function NewCreditNoteScreen({ route }) {
  const { invoiceId, lineId } = route.params;
  const invoiceQuery = useDeskInvoice(invoiceId);
  const limitsQuery = useCreditLimits(invoiceId);
  return (
    <QueryScreen query={invoiceQuery}>
      {invoice => (
        <QueryScreen query={limitsQuery}>
          {limits => (
            <CreditNoteForm
              invoice={invoice}
              limits={limits}
              initialLineId={lineId}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
