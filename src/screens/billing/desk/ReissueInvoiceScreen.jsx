import { useDeskInvoice } from '../../../api/billing/deskInvoices';
import CompanyLoader from '../../../components/accounts/companies/CompanyLoader';
import InvoiceForm from '../../../components/billing/invoices/InvoiceForm';
import QueryScreen from '../../../components/layout/QueryScreen';
import Callout from '../../../components/ui/Callout';

/** Copies only the typed lines. The server adds the others again, if they are still unbilled. */
function buildFormValues(invoice) {
  return {
    periodStart: invoice.periodStart,
    periodEnd: invoice.periodEnd,
    includePlanFee: invoice.lines.some(line => line.kind === 'fee'),
    lines: invoice.lines
      .filter(line => line.kind === 'typed')
      .map(({ description, quantity, unitPrice }) => ({
        description,
        quantity: String(quantity),
        unitPrice,
      })),
  };
}

export default function ReissueInvoiceScreen({ navigation, route }) {
  return (
    <QueryScreen query={useDeskInvoice(route.params.invoiceId)}>
      {invoice => (
        <CompanyLoader companyId={invoice.companyId}>
          {company => (
            <InvoiceForm
              defaultValues={{ company, ...buildFormValues(invoice) }}
              header={
                <Callout
                  tone="info"
                  message={`Filled in from ${invoice.number}, which stays void. This invoice gets a new number.`}
                />
              }
              // Skips the void invoice, whose menu would offer to reissue it again.
              onSuccess={() => navigation.pop(2)}
            />
          )}
        </CompanyLoader>
      )}
    </QueryScreen>
  );
}
