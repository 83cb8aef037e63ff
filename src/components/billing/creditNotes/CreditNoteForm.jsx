import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  useCreditNotePreview,
  useIssueCreditNote,
} from '../../../api/billing/deskCreditNotes';
import { BILLING_MESSAGES } from '../../../api/billing/errorMessages';
import { useApiForm } from '../../../hooks/useApiForm';
import { useIsDebouncing } from '../../../hooks/useDebouncedValue';
import { useValidValues } from '../../../hooks/useValidValues';
import { getBilledCompany } from '../../../lib/invoices';
import { formatMoney, isPositiveAmount } from '../../../lib/money';
import { joinDetails } from '../../../lib/text';
import {
  buildRequiredText,
  positiveDecimalSchema,
} from '../../../lib/validation';
import FormScreen from '../../layout/FormScreen';
import AmountField from '../../ui/AmountField';
import Button from '../../ui/Button';
import Callout from '../../ui/Callout';
import Column from '../../ui/Column';
import SelectField from '../../ui/SelectField';
import TextField from '../../ui/TextField';
import { getDuplicateConfirmation } from '../duplicateConfirmation';
import InvoiceBalanceCard from '../invoices/InvoiceBalanceCard';
import CreditNoteEffect from './CreditNoteEffect';

/** `limits` omits a line of which nothing is left. */
function getMaxSubtotal(limits, lineId) {
  if (lineId === null) return limits.maxSubtotal;
  return limits.lines.find(line => line.id === lineId)?.maxSubtotal ?? '0';
}

function buildPreviewSchema(limits) {
  return z
    .object({ lineId: z.string().nullable(), subtotal: positiveDecimalSchema })
    .refine(
      ({ lineId, subtotal }) =>
        Number(subtotal) <= Number(getMaxSubtotal(limits, lineId)),
      {
        path: ['subtotal'],
        message: BILLING_MESSAGES.credit_note_too_large,
      },
    );
}

const reasonSchema = z.object({ reason: buildRequiredText('Enter a reason') });

function listLineOptions({ maxSubtotal, lines }, currency) {
  const wholeInvoice = {
    id: null,
    description: 'The invoice as a whole',
    maxSubtotal,
  };
  return [wholeInvoice, ...lines].map(line => ({
    value: line.id,
    label: line.description,
    subtitle: joinDetails(
      line.detail,
      `${formatMoney(line.maxSubtotal, currency)} left to credit`,
    ),
  }));
}

function describeTotal({ total, currency }) {
  return { label: 'Total credit', value: formatMoney(total, currency) };
}

export default function CreditNoteForm({ invoice, limits, initialLineId }) {
  const { currency } = invoice;
  const issueCreditNote = useIssueCreditNote(invoice.id);
  const previewSchema = buildPreviewSchema(limits);
  const form = useApiForm({
    schema: previewSchema.and(reasonSchema),
    defaultValues: { lineId: initialLineId ?? null, subtotal: '', reason: '' },
    onSubmit: saveCreditNote,
  });
  const lineId = useWatch({ control: form.control, name: 'lineId' });
  const maxSubtotal = getMaxSubtotal(limits, lineId);
  const previewValues = useValidValues(form, previewSchema);
  const isDebouncing = useIsDebouncing(previewValues);
  const previewQuery = useCreditNotePreview(invoice.id, previewValues, {
    enabled: previewValues !== null && !isDebouncing && !form.isPending,
  });
  const confirmation = getDuplicateConfirmation(issueCreditNote, {
    subtotal: previewValues?.subtotal,
  });

  async function saveCreditNote(values) {
    const note = await issueCreditNote.mutateAsync({
      ...values,
      refuseDuplicate: !confirmation,
    });
    return `${formatMoney(note.total, note.currency)} credited with ${note.number}`;
  }

  return (
    <FormScreen
      form={form}
      submitTitle="Issue credit note"
      confirmation={confirmation}
      price={
        previewValues && {
          query: previewQuery,
          describe: describeTotal,
          subject: 'total credit',
        }
      }
    >
      <InvoiceBalanceCard invoice={invoice} />
      <SelectField
        name="lineId"
        label="What to credit"
        placeholder="Choose another charge"
        options={listLineOptions(limits, currency)}
      />
      {!isPositiveAmount(maxSubtotal) && (
        <Callout
          tone="info"
          title={`Nothing is left to credit on ${lineId ? 'that charge' : 'this invoice'}`}
        />
      )}
      <Column>
        <AmountField
          name="subtotal"
          label="Amount before tax"
          currency={currency}
        />
        {isPositiveAmount(maxSubtotal) && (
          <Button
            title={`Use all ${formatMoney(maxSubtotal, currency)}`}
            variant="text"
            compact
            onPress={() =>
              form.setValue('subtotal', maxSubtotal, {
                shouldDirty: true,
              })
            }
          />
        )}
      </Column>
      <TextField
        name="reason"
        label="Reason"
        hint={`${getBilledCompany(invoice).name} sees this. A credit note can't be undone.`}
        returnKeyType="done"
      />
      {previewValues && previewQuery.data && (
        <CreditNoteEffect invoice={invoice} preview={previewQuery.data} />
      )}
    </FormScreen>
  );
}
