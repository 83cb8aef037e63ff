import { z } from 'zod/v3';
import {
  useDeskInvoice,
  useRecordPayment,
} from '../../../api/billing/deskInvoices';
import InvoiceBalanceCard from '../../../components/billing/invoices/InvoiceBalanceCard';
import { PAYMENT_METHODS } from '../../../components/billing/payments/paymentLabels';
import FormScreen from '../../../components/layout/FormScreen';
import QueryScreen from '../../../components/layout/QueryScreen';
import CellRow from '../../../components/ui/CellRow';
import ChoiceField from '../../../components/ui/ChoiceField';
import DateField from '../../../components/ui/DateField';
import TextField from '../../../components/ui/TextField';
import { useApiForm } from '../../../hooks/useApiForm';
import { useToday } from '../../../hooks/useCenterTime';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import { buildOptionalText, decimalSchema } from '../../../lib/validation';

const METHOD_OPTIONS = ['transfer', 'cash', 'check'].map(value => ({
  value,
  ...PAYMENT_METHODS[value],
}));

const schema = z.object({
  method: z.string(),
  amount: decimalSchema.refine(isPositiveAmount, 'Must be above 0'),
  receivedOn: z.string(),
  reference: buildOptionalText(),
});

export default function RecordPaymentScreen({ route }) {
  return (
    <QueryScreen query={useDeskInvoice(route.params.invoiceId)}>
      {invoice => <RecordPaymentForm invoice={invoice} />}
    </QueryScreen>
  );
}

function RecordPaymentForm({ invoice }) {
  const today = useToday();
  const recordPayment = useRecordPayment(invoice.id);
  const form = useApiForm({
    schema,
    defaultValues: {
      method: 'transfer',
      amount: invoice.balance,
      receivedOn: today,
      reference: '',
    },
    onSubmit: savePayment,
  });

  async function savePayment(values) {
    const { amount, currency } = await recordPayment.mutateAsync(values);
    return `${formatMoney(amount, currency)} recorded on ${invoice.number}`;
  }

  return (
    <FormScreen form={form} submitTitle="Save and send receipt">
      <InvoiceBalanceCard invoice={invoice} />
      <ChoiceField name="method" label="Method" options={METHOD_OPTIONS} />
      <CellRow minWidth="minDateCell">
        <TextField
          name="amount"
          label="Amount"
          inputMode="decimal"
          selectTextOnFocus
        />
        <DateField name="receivedOn" label="Received on" maxDate={today} />
      </CellRow>
      <TextField
        name="reference"
        label="Reference"
        optional
        placeholder="Check number or bank reference"
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormScreen>
  );
}
