import { useState } from 'react';
import { z } from 'zod/v3';
import {
  usePaymentPreview,
  useRecordPayment,
} from '../../../api/billing/deskMovements';
import { useCenter } from '../../../api/dashboards/home';
import { useApiForm } from '../../../hooks/useApiForm';
import { useToday } from '../../../hooks/useCenterTime';
import { useIsDebouncing } from '../../../hooks/useDebouncedValue';
import { useValidValues } from '../../../hooks/useValidValues';
import { isInvoiceOpen } from '../../../lib/invoices';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import { formatCount } from '../../../lib/text';
import {
  buildOptionalText,
  positiveDecimalSchema,
} from '../../../lib/validation';
import FormScreen from '../../layout/FormScreen';
import AmountField from '../../ui/AmountField';
import Button from '../../ui/Button';
import Callout from '../../ui/Callout';
import { getDuplicateConfirmation } from '../duplicateConfirmation';
import InvoiceBalanceCard from '../invoices/InvoiceBalanceCard';
import MovementFields, { MANUAL_METHODS } from './MovementFields';
import { getDefaultAmount } from './movementLabels';
import PayerCard from './PayerCard';
import PaymentSplit from './PaymentSplit';

const previewSchema = z.object({ amount: positiveDecimalSchema });
const schema = previewSchema.extend({
  method: z.string(),
  receivedOn: z.string(),
  reference: buildOptionalText(),
});

function describeRemainingBalance({ remainingBalance, currency }) {
  return {
    label: 'The company then owes',
    value: formatMoney(remainingBalance, currency),
  };
}

function describeSplit({ allocations, amount, creditAmount, currency }) {
  const summary = `${formatMoney(amount, currency)} recorded`;
  if (allocations.length === 0) return `${summary} as credit`;
  const invoices =
    allocations.length === 1
      ? allocations[0].invoiceNumber
      : formatCount(allocations.length, 'invoice');
  return isPositiveAmount(creditAmount)
    ? `${summary} on ${invoices}, with ${formatMoney(creditAmount, currency)} as credit`
    : `${summary} on ${invoices}`;
}

/** With an `invoice`, it pays only that one, until the user extends it to the whole company. */
export default function RecordPaymentForm({ initialCompany, invoice }) {
  const today = useToday();
  const { currency } = useCenter();
  const [company, setCompany] = useState(initialCompany);
  const [invoiceId, setInvoiceId] = useState(invoice?.id);
  const recordPayment = useRecordPayment({ companyId: company.id, invoiceId });
  const form = useApiForm({
    schema,
    defaultValues: {
      amount: getDefaultAmount((invoice ?? initialCompany).balance),
      method: 'transfer',
      receivedOn: today,
      reference: '',
    },
    onSubmit: savePayment,
  });
  const amount = useValidValues(form, previewSchema)?.amount;
  const isDebouncing = useIsDebouncing(amount);
  const previewQuery = usePaymentPreview(
    company.id,
    { amount, invoiceId },
    { enabled: Boolean(amount) && !isDebouncing && !form.isPending },
  );
  const preview = amount && previewQuery.data;
  const exceedsInvoice =
    Boolean(invoiceId) && isPositiveAmount(preview?.creditAmount);
  const price = {
    query: previewQuery,
    describe: describeRemainingBalance,
    subject: 'balance',
  };
  const confirmation = getDuplicateConfirmation(recordPayment, { amount });

  async function savePayment(values) {
    const payment = await recordPayment.mutateAsync({
      ...values,
      refuseDuplicate: !confirmation,
    });
    return invoiceId
      ? `${formatMoney(payment.amount, payment.currency)} recorded on ${invoice.number}`
      : describeSplit(payment);
  }

  function changeCompany(newCompany) {
    setCompany(newCompany);
    if (!form.getFieldState('amount').isDirty)
      form.resetField('amount', {
        defaultValue: getDefaultAmount(newCompany.balance),
      });
  }

  return (
    <FormScreen
      form={form}
      submitTitle={
        amount ? `Record ${formatMoney(amount, currency)}` : 'Record payment'
      }
      price={amount && !exceedsInvoice ? price : undefined}
      confirmation={confirmation}
    >
      {invoiceId ? (
        <InvoiceBalanceCard invoice={invoice} />
      ) : (
        <PayerCard company={company} onChange={changeCompany} />
      )}
      <AmountField name="amount" label="Amount received" currency={currency} />
      {exceedsInvoice && (
        <ExcessCallout
          invoice={invoice}
          preview={preview}
          onUseForAll={() => setInvoiceId(undefined)}
        />
      )}
      <MovementFields methods={MANUAL_METHODS} dateName="receivedOn" />
      {preview && !exceedsInvoice && (
        <PaymentSplit
          preview={preview}
          isOutdated={previewQuery.isPlaceholderData}
        />
      )}
    </FormScreen>
  );
}

function ExcessCallout({ invoice, preview, onUseForAll }) {
  if (!isInvoiceOpen(invoice))
    return (
      <Callout
        tone="warning"
        title={`${invoice.number} is now ${invoice.status}`}
        message="Go back and check its payments before you record more."
      />
    );
  return (
    <Callout
      tone="info"
      title={`That's ${formatMoney(preview.creditAmount, preview.currency)} more than is due`}
      message="Record it for the whole company: it pays the oldest invoice first, and any rest is credit."
    >
      <Button
        title="Use for all invoices"
        variant="outline"
        compact
        onPress={onUseForAll}
      />
    </Callout>
  );
}
