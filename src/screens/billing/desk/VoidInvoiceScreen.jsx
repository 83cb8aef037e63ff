import { z } from 'zod/v3';
import {
  useDeskInvoice,
  useVoidInvoice,
} from '../../../api/billing/deskInvoices';
import InvoiceBalanceCard from '../../../components/billing/invoices/InvoiceBalanceCard';
import FormScreen from '../../../components/layout/FormScreen';
import QueryScreen from '../../../components/layout/QueryScreen';
import Callout from '../../../components/ui/Callout';
import TextField from '../../../components/ui/TextField';
import { useApiForm } from '../../../hooks/useApiForm';
import { getBilledCompany } from '../../../lib/invoices';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import { buildRequiredText } from '../../../lib/validation';

const schema = z.object({ reason: buildRequiredText('Enter a reason') });

export default function VoidInvoiceScreen({ route }) {
  return (
    <QueryScreen query={useDeskInvoice(route.params.invoiceId)}>
      {invoice => <VoidInvoiceForm invoice={invoice} />}
    </QueryScreen>
  );
}

function describeVoid({ paidAmount, currency }) {
  const consequence =
    'The invoice keeps its number and is no longer owed. Its fees, extras and added charges can be billed again.';
  // Only credit can have paid an invoice that is voidable.
  return isPositiveAmount(paidAmount)
    ? `${consequence} ${formatMoney(paidAmount, currency)} goes back to the company's credit.`
    : consequence;
}

function VoidInvoiceForm({ invoice }) {
  const voidInvoice = useVoidInvoice(invoice.id);
  const form = useApiForm({
    schema,
    defaultValues: { reason: '' },
    onSubmit: submitVoid,
  });

  async function submitVoid(values) {
    await voidInvoice.mutateAsync(values);
    return `${invoice.number} voided`;
  }

  return (
    <FormScreen
      form={form}
      submitTitle={`Void ${invoice.number}`}
      submitVariant="danger"
    >
      <InvoiceBalanceCard invoice={invoice} />
      <Callout
        tone="warning"
        title="This can't be undone"
        message={describeVoid(invoice)}
      />
      <TextField
        name="reason"
        label="Reason"
        hint={`${getBilledCompany(invoice).name} sees this on the invoice and by e-mail.`}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
