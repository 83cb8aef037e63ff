import Banknote from 'lucide-react-native/icons/banknote';
import { useDeskInvoice } from '../../../api/billing/deskInvoices';
import HistorySection from '../../../components/audit/HistorySection';
import CreditNoteSection from '../../../components/billing/creditNotes/CreditNoteSection';
import CompanyLinkCard from '../../../components/billing/invoices/CompanyLinkCard';
import DownloadPdfButton from '../../../components/billing/invoices/DownloadPdfButton';
import InvoiceChargesCard from '../../../components/billing/invoices/InvoiceChargesCard';
import InvoiceMenu from '../../../components/billing/invoices/InvoiceMenu';
import InvoiceSummaryCard from '../../../components/billing/invoices/InvoiceSummaryCard';
import CardPaymentCallout from '../../../components/billing/payments/CardPaymentCallout';
import PaymentHistory from '../../../components/billing/payments/PaymentHistory';
import QueryContent from '../../../components/layout/QueryContent';
import Screen from '../../../components/layout/Screen';
import Button from '../../../components/ui/Button';
import SectionLabel from '../../../components/ui/SectionLabel';
import Skeleton from '../../../components/ui/Skeleton';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { getBilledCompany, isInvoiceOpen } from '../../../lib/invoices';
import { sizes } from '../../../theme/metrics';

export default function DeskInvoiceScreen({ navigation, route }) {
  const { invoiceId } = route.params;
  const invoiceQuery = useDeskInvoice(invoiceId);
  const invoice = invoiceQuery.data;
  useScreenTitle(invoice?.number);

  function renderMainAction() {
    const paymentId = invoice.stalledPaymentId;
    if (paymentId)
      return (
        <Button
          title="Record result"
          requiresConnection
          onPress={() =>
            navigation.navigate('ResolvePayment', { invoiceId, paymentId })
          }
        />
      );
    return (
      isInvoiceOpen(invoice) && (
        <Button
          title="Record payment"
          icon={Banknote}
          disabled={invoice.hasPendingPayment}
          requiresConnection
          onPress={() => navigation.navigate('RecordPayment', { invoiceId })}
        />
      )
    );
  }

  return (
    <Screen footer={invoice && renderMainAction()}>
      <QueryContent
        query={invoiceQuery}
        skeleton={
          <Skeleton
            blockHeights={[sizes.thumbnail, sizes.summaryCard]}
            rowCount={3}
          />
        }
      >
        {({ companyId, member }) => (
          <>
            <CompanyLinkCard
              company={getBilledCompany(invoice)}
              subtitle={`Addressed to ${member.name}`}
            />
            <InvoiceSummaryCard invoice={invoice} />
            <CardPaymentCallout invoice={invoice} />
            <PaymentHistory payments={invoice.payments} />
            <CreditNoteSection creditNotes={invoice.creditNotes} />
            <SectionLabel title="Charges" />
            <InvoiceChargesCard
              invoice={invoice}
              onOpenUsage={params =>
                navigation.navigate('DeskUsageEntries', {
                  ...params,
                  companyId,
                })
              }
            />
            <HistorySection record={{ invoiceId }} />
            <DownloadPdfButton document={invoice} />
          </>
        )}
      </QueryContent>
      {invoice && <InvoiceMenu invoice={invoice} />}
    </Screen>
  );
}
