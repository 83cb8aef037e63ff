import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useStatement } from '../../api/billing/invoices';
import { useCurrentMember } from '../../api/dashboards/home';
import CreditNoteRow from '../../components/billing/creditNotes/CreditNoteRow';
import InvoiceRow from '../../components/billing/invoices/InvoiceRow';
import BillingContactsCard from '../../components/billing/statement/BillingContactsCard';
import StatementHeader from '../../components/billing/statement/StatementHeader';
import QueryContent from '../../components/layout/QueryContent';
import QueryList from '../../components/layout/QueryList';
import TabScreen from '../../components/layout/TabScreen';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Skeleton from '../../components/ui/Skeleton';
import ServicesLinkCard from '../../components/usage/ServicesLinkCard';
import { isInvoiceOpen } from '../../lib/invoices';
import { sizes } from '../../theme/metrics';

export default function StatementScreen({ navigation }) {
  const statementQuery = useStatement();
  const { isBillingContact } = useCurrentMember();
  const paymentsButton = isBillingContact && (
    <Button
      title="Payments"
      variant="tonal"
      compact
      onPress={() => navigation.navigate('Ledger', { group: 'payments' })}
    />
  );
  return (
    <TabScreen title="Billing" action={paymentsButton}>
      {isBillingContact ? (
        <DocumentList statementQuery={statementQuery} />
      ) : (
        <QueryContent
          query={statementQuery}
          skeleton={
            <Skeleton blockHeights={[sizes.summaryCard]} rowCount={2} />
          }
        >
          {({ billingContacts }) => (
            <>
              <BillingContactsCard contacts={billingContacts} />
              <ServicesLinkCard />
            </>
          )}
        </QueryContent>
      )}
    </TabScreen>
  );
}

/** Each row has a `sectionTitle`, and an `invoice` or a `creditNote`. */
function listRows({ items, creditNotes }) {
  return [
    ...items
      .filter(isInvoiceOpen)
      .sort((first, second) => first.dueDate.localeCompare(second.dueDate))
      .map(invoice => ({ sectionTitle: 'To pay', invoice })),
    ...creditNotes.map(creditNote => ({
      sectionTitle: 'Credit notes',
      creditNote,
    })),
    ...items
      .filter(invoice => !isInvoiceOpen(invoice))
      .map(invoice => ({ sectionTitle: 'Earlier', invoice })),
  ];
}

function DocumentList({ statementQuery }) {
  const navigation = useNavigation();
  const statement = statementQuery.data;

  function renderRow({ invoice, creditNote }) {
    if (creditNote) return <CreditNoteRow creditNote={creditNote} />;
    return (
      <InvoiceRow
        invoice={invoice}
        onPress={() =>
          navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })
        }
      />
    );
  }

  return (
    <QueryList
      query={statementQuery}
      header={<StatementHeader statement={statement} />}
      items={statement && listRows(statement)}
      getItemKey={({ invoice, creditNote }) => (invoice ?? creditNote).id}
      getSectionTitle={row => row.sectionTitle}
      renderItem={renderRow}
      emptyState={
        <EmptyState
          icon={ReceiptText}
          title="No invoices yet."
          message="They'll appear here as soon as the center issues one."
        />
      }
      skeleton={
        <Skeleton
          blockHeights={[sizes.summaryCard, sizes.thumbnail]}
          rowCount={4}
        />
      }
    />
  );
}
