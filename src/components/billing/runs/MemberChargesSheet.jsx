import { useNavigation } from '@react-navigation/native';
import { useInvoicePreview } from '../../../api/billing/deskInvoices';
import QueryFallback from '../../layout/QueryFallback';
import BottomSheet from '../../ui/BottomSheet';
import Button from '../../ui/Button';
import Footnote from '../../ui/Footnote';
import Skeleton from '../../ui/Skeleton';
import InvoiceChargesCard from '../invoices/InvoiceChargesCard';

/** The invoice that the run would issue to one member. Open while mounted. */
export default function MemberChargesSheet({
  member,
  month,
  exclusions,
  onClose,
}) {
  const navigation = useNavigation();
  const previewQuery = useInvoicePreview({
    memberId: member.id,
    periodStart: `${month}-01`,
    includePlanFee: true,
    lines: [],
  });

  function openUsage(params) {
    onClose();
    navigation.navigate('DeskUsageEntries', { ...params, memberId: member.id });
  }

  function toggleExclusion() {
    exclusions.toggleMember(member);
    onClose();
  }

  return (
    <BottomSheet title={member.name} visible onClose={onClose}>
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
      <Button
        title={
          exclusions.hasMember(member)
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
