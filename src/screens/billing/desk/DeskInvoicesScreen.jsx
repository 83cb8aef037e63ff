import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useCompany } from '../../../api/accounts/deskCompanies';
import { useDeskMember } from '../../../api/accounts/deskMembers';
import {
  useDeskInvoiceTotals,
  useDeskInvoices,
} from '../../../api/billing/deskInvoices';
import { useCenter } from '../../../api/dashboards/home';
import InvoiceRow from '../../../components/billing/invoices/InvoiceRow';
import QueryList from '../../../components/layout/QueryList';
import Screen from '../../../components/layout/Screen';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import FilterChips from '../../../components/ui/FilterChips';
import ListTotal from '../../../components/ui/ListTotal';
import SearchField from '../../../components/ui/SearchField';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { getBilledCompany } from '../../../lib/invoices';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import { formatCount, joinDetails } from '../../../lib/text';

const STATUSES = [
  { value: null, label: 'All' },
  { value: 'open', label: 'Unpaid' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'paid', label: 'Paid' },
  { value: 'void', label: 'Void' },
];

export default function DeskInvoicesScreen({ navigation, route }) {
  const { companyId, memberId } = route.params ?? {};
  const isOneCompany = Boolean(companyId ?? memberId);
  const [status, setStatus] = useState(route.params?.status ?? null);
  const [searchText, setSearchText] = useState('');
  const filters = { status, companyId, memberId, searchText };
  const invoicesQuery = useDeskInvoices(filters);
  const totalsQuery = useDeskInvoiceTotals(filters);
  const totals = totalsQuery.data;
  const refetch = () =>
    Promise.all([invoicesQuery.refetch(), totalsQuery.refetch()]);
  const company = useCompany(companyId).data;
  const member = useDeskMember(memberId).data;
  useScreenTitle(company?.name ?? member?.company);

  function renderInvoice(invoice) {
    return (
      <InvoiceRow
        invoice={invoice}
        company={isOneCompany ? null : getBilledCompany(invoice)}
        onPress={() =>
          navigation.navigate('DeskInvoice', { invoiceId: invoice.id })
        }
      />
    );
  }

  return (
    <Screen
      header={
        <>
          {!isOneCompany && (
            <SearchField
              placeholder="Number, name or company"
              onSearch={setSearchText}
            />
          )}
          <FilterChips
            label="Status"
            options={STATUSES}
            value={status}
            onChange={setStatus}
          />
        </>
      }
      footer={
        !searchText && (
          <Button
            title="New invoice"
            icon={Plus}
            requiresConnection
            onPress={() =>
              navigation.navigate('NewInvoice', { companyId, memberId })
            }
          />
        )
      }
    >
      <QueryList
        key={status}
        query={{ ...invoicesQuery, refetch }}
        header={
          totals?.itemCount > 0 && (
            <InvoiceTotals totals={totals} status={status} />
          )
        }
        renderItem={renderInvoice}
        emptyState={
          <NoInvoices status={status} isSearch={Boolean(searchText)} />
        }
      />
    </Screen>
  );
}

function InvoiceTotals({ totals, status }) {
  const { currency } = useCenter();
  return (
    <ListTotal
      count={formatCount(totals.itemCount, 'invoice')}
      total={formatMoney(totals.total, currency)}
      caption={joinDetails(
        isPositiveAmount(totals.balance) &&
          `${formatMoney(totals.balance, currency)} still owed`,
        !status && 'Total without voids',
      )}
    />
  );
}

function NoInvoices({ status, isSearch }) {
  const { label } = STATUSES.find(({ value }) => value === status);
  const title = status ? `No ${label.toLowerCase()} invoices` : 'No invoices';
  if (isSearch)
    return (
      <EmptyState
        icon={SearchX}
        title={`${title} found`}
        message="Try an invoice number, or part of a name or company."
      />
    );
  return (
    <EmptyState
      icon={ReceiptText}
      title={title}
      message={
        status
          ? 'Choose All to see the others.'
          : "They'll appear here as you issue them."
      }
    />
  );
}
