import { useState } from 'react';
import { useDeskInvoice } from '../../../api/billing/deskInvoices';
import CompanyLoader from '../../../components/accounts/companies/CompanyLoader';
import CompanySearch from '../../../components/accounts/companies/CompanySearch';
import RecordPaymentForm from '../../../components/billing/movements/RecordPaymentForm';
import QueryScreen from '../../../components/layout/QueryScreen';
import Screen from '../../../components/layout/Screen';
import { useScreenTitle } from '../../../hooks/useScreenTitle';
import { getBilledCompany } from '../../../lib/invoices';

export default function RecordPaymentScreen({ route }) {
  const { companyId, invoiceId } = route.params ?? {};
  if (invoiceId) return <InvoicePayment invoiceId={invoiceId} />;
  return (
    <CompanyLoader companyId={companyId}>
      {company => <CompanyPayment initialCompany={company} />}
    </CompanyLoader>
  );
}

function InvoicePayment({ invoiceId }) {
  return (
    <QueryScreen query={useDeskInvoice(invoiceId)}>
      {invoice => (
        <RecordPaymentForm
          initialCompany={getBilledCompany(invoice)}
          invoice={invoice}
        />
      )}
    </QueryScreen>
  );
}

function CompanyPayment({ initialCompany }) {
  const [company, setCompany] = useState(initialCompany);
  useScreenTitle(company ? 'Record payment' : 'Who paid?');
  if (company) return <RecordPaymentForm initialCompany={company} />;
  return (
    <Screen>
      <CompanySearch showsBalances onSelect={setCompany} />
    </Screen>
  );
}
