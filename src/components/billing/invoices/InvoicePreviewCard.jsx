import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { formatDate } from '../../../lib/dates';
import Footnote from '../../ui/Footnote';
import SectionLabel from '../../ui/SectionLabel';
import InvoiceChargesCard from './InvoiceChargesCard';

/** The overage and credit lines that the server adds to the invoice form, and the totals. */
export default function InvoicePreviewCard({ preview }) {
  const navigation = useNavigation();
  const member = useWatch({ name: 'member' });
  const usageLines = preview.lines.filter(line => line.serviceCode);
  return (
    <>
      {usageLines.length > 0 && <SectionLabel title="Added from usage" />}
      <InvoiceChargesCard
        invoice={{ ...preview, lines: usageLines }}
        onOpenUsage={params =>
          navigation.navigate('DeskUsageEntries', {
            ...params,
            memberId: member.id,
          })
        }
      />
      <Footnote>{`Due ${formatDate(preview.dueDate)}. An issued invoice can't be edited.`}</Footnote>
    </>
  );
}
