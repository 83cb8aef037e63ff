import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useStatement } from '../../api/billing/invoices';
import { useCenter } from '../../api/dashboards/home';
import InvoiceRow from '../../components/billing/invoices/InvoiceRow';
import QueryList from '../../components/layout/QueryList';
import TabScreen from '../../components/layout/TabScreen';
import EmptyState from '../../components/ui/EmptyState';
import Skeleton from '../../components/ui/Skeleton';
import SummaryCard from '../../components/ui/SummaryCard';
import ServicesLinkCard from '../../components/usage/ServicesLinkCard';
import { isInvoiceOpen } from '../../lib/invoices';
import { formatCount } from '../../lib/text';
import { sizes } from '../../theme/metrics';

export default function StatementScreen({ navigation }) {
  const statementQuery = useStatement();
  return (
    <TabScreen title="Billing">
      <QueryList
        query={statementQuery}
        header={<StatementHeader statement={statementQuery.data} />}
        getSectionTitle={invoice =>
          isInvoiceOpen(invoice) ? 'To pay' : 'Earlier'
        }
        renderItem={invoice => (
          <InvoiceRow
            invoice={invoice}
            onPress={() =>
              navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title="No invoices yet."
            message="They'll appear here as soon as the center issues one."
          />
        }
        skeleton={
          <Skeleton
            blockHeights={[sizes.cardPhoto, sizes.thumbnail]}
            rowCount={4}
          />
        }
      />
    </TabScreen>
  );
}

function StatementHeader({ statement: { balance, openInvoiceCount } }) {
  const { currency } = useCenter();
  return (
    <>
      <SummaryCard
        label="Balance"
        amount={balance}
        currency={currency}
        caption={
          openInvoiceCount > 0
            ? formatCount(openInvoiceCount, 'open invoice')
            : 'Nothing to pay'
        }
      />
      <ServicesLinkCard />
    </>
  );
}
