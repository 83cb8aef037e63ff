import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  useDeskInvoice,
  useResolvePayment,
} from '../../../api/billing/deskInvoices';
import FormScreen from '../../../components/layout/FormScreen';
import QueryScreen from '../../../components/layout/QueryScreen';
import Screen from '../../../components/layout/Screen';
import ChoiceField from '../../../components/ui/ChoiceField';
import DetailRow from '../../../components/ui/DetailRow';
import EmptyState from '../../../components/ui/EmptyState';
import RowGroup from '../../../components/ui/RowGroup';
import TextField from '../../../components/ui/TextField';
import { useApiForm } from '../../../hooks/useApiForm';
import { formatDateTime } from '../../../lib/dates';
import { getBilledCompany } from '../../../lib/invoices';
import { formatMoney } from '../../../lib/money';
import {
  buildOptionalText,
  buildRequiredChoice,
} from '../../../lib/validation';

const STATUS_OPTIONS = [
  { value: 'succeeded', label: 'Charged', icon: Check },
  { value: 'failed', label: 'Not charged', icon: X },
];

const CONFIRMATIONS = {
  succeeded: {
    title: 'Record it as charged?',
    message:
      'The company gets a receipt. If the provider reports a failure within 30 days, Desk asks you to reverse it.',
    confirmTitle: 'Record as charged',
  },
  failed: {
    title: 'Record it as not charged?',
    message:
      'The company is told, and can pay again. If the provider reports a charge within 30 days, it still counts.',
    confirmTitle: 'Record as not charged',
  },
};

const schema = z.object({
  status: buildRequiredChoice('Choose what the dashboard shows'),
  reference: buildOptionalText(),
});

export default function ResolvePaymentScreen({ route }) {
  const { invoiceId, paymentId } = route.params;
  const invoiceQuery = useDeskInvoice(invoiceId);
  // A cached invoice can predate the payment.
  const payment = invoiceQuery.data?.payments.find(
    ({ id }) => id === paymentId,
  );
  return (
    <QueryScreen query={{ ...invoiceQuery, data: payment }}>
      {() => (
        <ResolvePaymentForm invoice={invoiceQuery.data} payment={payment} />
      )}
    </QueryScreen>
  );
}

function ResolvePaymentForm({ invoice, payment }) {
  const resolvePayment = useResolvePayment(payment);
  const form = useApiForm({
    schema,
    defaultValues: { status: '', reference: '' },
    onSubmit: saveResult,
  });
  const status = useWatch({ control: form.control, name: 'status' });

  async function saveResult(values) {
    await resolvePayment.mutateAsync(values);
    return `Result recorded on ${invoice.number}`;
  }

  if (payment.status !== 'pending' && !form.isPending)
    return (
      <Screen>
        <EmptyState
          icon={CircleCheck}
          title="This payment has a result"
          message={`The card was ${payment.status === 'succeeded' ? 'charged' : 'not charged'} for ${invoice.number}.`}
        />
      </Screen>
    );
  return (
    <FormScreen
      form={form}
      submitTitle="Record result"
      confirmation={CONFIRMATIONS[status]}
    >
      <RowGroup>
        <DetailRow label="Company" value={getBilledCompany(invoice).name} />
        <DetailRow
          label={invoice.number}
          value={formatMoney(payment.amount, payment.currency)}
        />
        <DetailRow label="Started" value={formatDateTime(payment.createdAt)} />
        <DetailRow
          label={payment.providerPaymentId ? 'Reference' : 'Payment ID'}
          value={payment.providerPaymentId ?? payment.id}
        />
      </RowGroup>
      <ChoiceField
        name="status"
        label="Your card provider's dashboard shows"
        options={STATUS_OPTIONS}
      />
      {status === 'succeeded' && !payment.providerPaymentId && (
        <TextField
          name="reference"
          label="Reference"
          optional
          placeholder="The charge's ID in the dashboard"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </FormScreen>
  );
}
