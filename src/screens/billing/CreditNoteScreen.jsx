import FileText from 'lucide-react-native/icons/file-text';
import { useCreditNote } from '../../api/billing/invoices';
import CompanyLinkCard from '../../components/billing/invoices/CompanyLinkCard';
import DownloadPdfButton from '../../components/billing/invoices/DownloadPdfButton';
import InvoiceChargesCard from '../../components/billing/invoices/InvoiceChargesCard';
import { useOpenInvoice } from '../../components/billing/invoices/useOpenInvoice';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Amount from '../../components/ui/Amount';
import Badge from '../../components/ui/Badge';
import Caption from '../../components/ui/Caption';
import Card from '../../components/ui/Card';
import Column from '../../components/ui/Column';
import Footnote from '../../components/ui/Footnote';
import ListRow from '../../components/ui/ListRow';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import SectionLabel from '../../components/ui/SectionLabel';
import Skeleton from '../../components/ui/Skeleton';
import Text from '../../components/ui/Text';
import { useHasPermission } from '../../hooks/usePermissions';
import { useScreenTitle } from '../../hooks/useScreenTitle';
import { formatDate } from '../../lib/dates';
import { sizes } from '../../theme/metrics';

export default function CreditNoteScreen({ navigation, route }) {
  // Other staff can open only their own company's credit notes, as any member does.
  const hasBilling = useHasPermission('billing');
  const creditNoteQuery = useCreditNote(route.params.creditNoteId);
  const openInvoice = useOpenInvoice();
  const companyId = creditNoteQuery.data?.companyId;
  useScreenTitle(creditNoteQuery.data?.number);

  function openUsage(params) {
    if (hasBilling)
      navigation.navigate('DeskUsageEntries', { ...params, companyId });
    else navigation.navigate('UsageEntries', params);
  }

  return (
    <Screen>
      <QueryContent
        query={creditNoteQuery}
        skeleton={<Skeleton blockHeights={[sizes.summaryCard]} rowCount={3} />}
      >
        {creditNote => (
          <>
            {hasBilling && (
              <CompanyLinkCard
                company={{ id: companyId, name: creditNote.billToCompany }}
              />
            )}
            <CreditNoteSummaryCard creditNote={creditNote} />
            {creditNote.invoiceId && (
              <RowGroup>
                <ListRow
                  icon={FileText}
                  title={`Corrects ${creditNote.invoiceNumber}`}
                  subtitle={creditNote.reason}
                  onPress={() => openInvoice(creditNote.invoiceId)}
                />
              </RowGroup>
            )}
            <SectionLabel title="What is credited" />
            <InvoiceChargesCard invoice={creditNote} onOpenUsage={openUsage} />
            <DownloadPdfButton document={creditNote} />
            <Footnote>
              Credit pays open invoices first. The rest goes toward later ones.
            </Footnote>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

function CreditNoteSummaryCard({ creditNote }) {
  const { billToCompany, currency, issuedAt, total } = creditNote;
  return (
    <Card>
      <Column gap="xxs">
        <Row justify="space-between">
          <Text variant="section" color="textMuted">
            Credit note
          </Text>
          <Badge label="Credited" tone="success" />
        </Row>
        <Amount amount={total} currency={currency} />
        <Caption>{`Issued to ${billToCompany} on ${formatDate(issuedAt, 'MMM d, yyyy')}`}</Caption>
      </Column>
    </Card>
  );
}
