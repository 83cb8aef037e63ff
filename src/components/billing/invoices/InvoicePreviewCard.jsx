import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { formatDate } from '../../../lib/dates';
import Footnote from '../../ui/Footnote';
import SectionLabel from '../../ui/SectionLabel';
import CreditNoteCallout from './CreditNoteCallout';
import InvoiceChargesCard from './InvoiceChargesCard';

/** The fees, overage and pending items that the server adds to the invoice form, and the totals. */
export default function InvoicePreviewCard({ preview }) {
  const navigation = useNavigation();
  const company = useWatch({ name: 'company' });
  const addedLines = preview.lines.filter(line => line.kind !== 'typed');
  return (
    <>
      {addedLines.length > 0 && <SectionLabel title="Added automatically" />}
      <InvoiceChargesCard
        invoice={{ ...preview, lines: addedLines }}
        onOpenUsage={params =>
          navigation.navigate('DeskUsageEntries', {
            ...params,
            companyId: company.id,
          })
        }
      />
      {preview.isCreditNote ? (
        <CreditNoteCallout />
      ) : (
        <Footnote>{`Due ${formatDate(preview.dueDate)}. An issued invoice can't be edited.`}</Footnote>
      )}
    </>
  );
}
