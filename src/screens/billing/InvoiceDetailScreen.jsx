import CreditCard from 'lucide-react-native/icons/credit-card';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState } from 'react';
import { useInvoice } from '../../api/billing/invoices';
import { useCenter } from '../../api/dashboards/home';
import CreditNoteSection from '../../components/billing/creditNotes/CreditNoteSection';
import DownloadPdfButton from '../../components/billing/invoices/DownloadPdfButton';
import InvoiceChargesCard from '../../components/billing/invoices/InvoiceChargesCard';
import InvoiceLineSheet from '../../components/billing/invoices/InvoiceLineSheet';
import InvoiceSummaryCard from '../../components/billing/invoices/InvoiceSummaryCard';
import PaymentHistory from '../../components/billing/payments/PaymentHistory';
import PendingPaymentCallout from '../../components/billing/payments/PendingPaymentCallout';
import QueryContent from '../../components/layout/QueryContent';
import Screen from '../../components/layout/Screen';
import Button from '../../components/ui/Button';
import Callout from '../../components/ui/Callout';
import ListRow from '../../components/ui/ListRow';
import RowGroup from '../../components/ui/RowGroup';
import SectionLabel from '../../components/ui/SectionLabel';
import Skeleton from '../../components/ui/Skeleton';
import { useScreenTitle } from '../../hooks/useScreenTitle';
import { isInvoiceOpen } from '../../lib/invoices';
import { formatMoney } from '../../lib/money';
import { sizes } from '../../theme/metrics';

export default function InvoiceDetailScreen({ navigation, route }) {
  const { invoiceId } = route.params;
  const { acceptsCards, transferInstructions } = useCenter();
  const invoiceQuery = useInvoice(invoiceId);
  const invoice = invoiceQuery.data;
  const isOpen = Boolean(invoice) && isInvoiceOpen(invoice);
  const isPayable = isOpen && !invoice.hasPendingPayment;
  const canQuestion = invoice?.status !== 'void';
  const [selectedLine, setSelectedLine] = useState(null);
  useScreenTitle(invoice?.number);

  const payButton = isOpen && acceptsCards && (
    <Button
      title={
        invoice.actionPaymentId
          ? 'Continue payment'
          : `Pay ${formatMoney(invoice.balance, invoice.currency)}`
      }
      icon={CreditCard}
      disabled={invoice.hasPendingPayment && !invoice.actionPaymentId}
      requiresConnection
      onPress={() => navigation.navigate('Payment', { invoiceId })}
    />
  );

  return (
    <Screen footer={payButton}>
      <QueryContent
        query={invoiceQuery}
        skeleton={<Skeleton blockHeights={[sizes.summaryCard]} rowCount={3} />}
      >
        {() => (
          <>
            <InvoiceSummaryCard
              invoice={invoice}
              companyName={invoice.billToCompany}
            />
            {invoice.hasPendingPayment && (
              <PendingPaymentCallout invoice={invoice} />
            )}
            {isPayable && !acceptsCards && (
              <Callout
                tone="info"
                title="How to pay"
                message={transferInstructions ?? 'Pay at reception.'}
              />
            )}
            <SectionLabel
              title="Charges"
              hint={canQuestion && 'Tap one to check or question it'}
            />
            <InvoiceChargesCard
              invoice={invoice}
              onSelectLine={canQuestion && setSelectedLine}
              onOpenUsage={params =>
                navigation.navigate('UsageEntries', params)
              }
            />
            {isPayable && acceptsCards && Boolean(transferInstructions) && (
              <RowGroup>
                <ListRow
                  icon={Landmark}
                  title="Or pay by bank transfer"
                  subtitle={transferInstructions}
                />
              </RowGroup>
            )}
            <DownloadPdfButton document={invoice} />
            <CreditNoteSection creditNotes={invoice.creditNotes} />
            <PaymentHistory payments={invoice.payments} />
          </>
        )}
      </QueryContent>
      {selectedLine && (
        <InvoiceLineSheet
          invoiceId={invoiceId}
          line={selectedLine}
          onClose={() => setSelectedLine(null)}
        />
      )}
    </Screen>
  );
}
