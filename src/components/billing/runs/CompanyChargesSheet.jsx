import { useNavigation } from '@react-navigation/native';
import { useInvoicePreview } from '../../../api/billing/deskInvoices';
import QueryFallback from '../../layout/QueryFallback';
import BottomSheet from '../../ui/BottomSheet';
import Button from '../../ui/Button';
import Footnote from '../../ui/Footnote';
import Skeleton from '../../ui/Skeleton';
import CreditNoteCallout from '../invoices/CreditNoteCallout';
import InvoiceChargesCard from '../invoices/InvoiceChargesCard';

/** The document that the run would issue to one company. Open while mounted. */
export default function CompanyChargesSheet({
  company,
  month,
  exclusions,
  onClose,
}) {
  const navigation = useNavigation();
  const previewQuery = useInvoicePreview({
    companyId: company.id,
    periodStart: `${month}-01`,
    includePlanFee: true,
    lines: [],
  });

  function openUsage(params) {
    onClose();
    navigation.navigate('DeskUsageEntries', {
      ...params,
      companyId: company.id,
    });
  }

  function toggleExclusion() {
    exclusions.toggleCompany(company);
    onClose();
  }

  return (
    <BottomSheet title={company.name} visible onClose={onClose}>
      {previewQuery.data ? (
        <InvoiceChargesCard
          invoice={previewQuery.data}
          onOpenUsage={openUsage}
        />
      ) : (
        <QueryFallback
          query={previewQuery}
          skeleton={<Skeleton rowCount={3} />}
        />
      )}
      {previewQuery.data?.isCreditNote && <CreditNoteCallout />}
      <Button
        title={
          exclusions.hasCompany(company)
            ? 'Include in this run'
            : 'Leave out of this run'
        }
        variant="outline"
        requiresConnection
        onPress={toggleExclusion}
      />
      <Footnote>Bill this month again to pick up anyone left out.</Footnote>
    </BottomSheet>
  );
}
