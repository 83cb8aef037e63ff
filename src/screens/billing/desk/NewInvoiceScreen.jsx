import CompanyLoader from '../../../components/accounts/companies/CompanyLoader';
import MemberLoader from '../../../components/accounts/members/MemberLoader';
import InvoiceForm from '../../../components/billing/invoices/InvoiceForm';
import { EMPTY_LINE } from '../../../components/billing/invoices/InvoiceLineFields';
import { useToday } from '../../../hooks/useCenterTime';
import { getMonthPeriod } from '../../../lib/dates';

export default function NewInvoiceScreen({ route }) {
  const { companyId, memberId } = route.params ?? {};
  const today = useToday();

  function renderForm(company) {
    return (
      <InvoiceForm
        defaultValues={{
          company,
          ...getMonthPeriod(today),
          includePlanFee: false,
          lines: [EMPTY_LINE],
        }}
      />
    );
  }

  return (
    <MemberLoader memberId={memberId}>
      {member => (
        <CompanyLoader companyId={companyId ?? member?.companyId}>
          {renderForm}
        </CompanyLoader>
      )}
    </MemberLoader>
  );
}
