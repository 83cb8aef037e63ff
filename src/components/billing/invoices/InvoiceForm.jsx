import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useIssueInvoice } from '../../../api/billing/deskInvoices';
import { useApiForm } from '../../../hooks/useApiForm';
import {
  formatAbsoluteMoney,
  formatMoney,
  isNegativeAmount,
  isZeroAmount,
} from '../../../lib/money';
import { buildRequiredChoice } from '../../../lib/validation';
import CompanyField from '../../accounts/companies/CompanyField';
import FormScreen from '../../layout/FormScreen';
import CellRow from '../../ui/CellRow';
import Column from '../../ui/Column';
import DateField from '../../ui/DateField';
import SectionLabel from '../../ui/SectionLabel';
import InvoiceLineFields, { linesSchema } from './InvoiceLineFields';
import InvoicePreviewCard from './InvoicePreviewCard';
import UnbilledFeesField from './UnbilledFeesField';
import { useInvoiceFormPreview } from './useInvoiceFormPreview';

const schema = z.object({
  company: buildRequiredChoice('Choose a company'),
  periodStart: z.string(),
  periodEnd: z.string(),
  includePlanFee: z.boolean(),
  lines: linesSchema,
});

function describeTotal({ isCreditNote, total, currency }) {
  return isCreditNote
    ? { label: 'Credit with tax', value: formatAbsoluteMoney(total, currency) }
    : { label: 'Total with tax', value: formatMoney(total, currency) };
}

/** Returns null for a document that the server refuses, so that its reason shows at once. */
function buildConfirmation(company, preview) {
  const { value } = describeTotal(preview);
  const confirmTitle = 'Issue and send';
  if (preview.isCreditNote)
    return {
      title: `Credit ${company.name} with ${value}?`,
      message:
        "Any billing contact gets it by e-mail at once. A credit note can't be voided or edited.",
      confirmTitle,
    };
  const isEmpty = preview.lines.every(line => isZeroAmount(line.amount));
  if (isEmpty || isNegativeAmount(preview.total)) return null;
  return {
    title: `Invoice ${company.name} for ${value}?`,
    message:
      'Any billing contact gets it by e-mail at once. An issued invoice can be voided, not edited.',
    confirmTitle,
  };
}

/** Issues an invoice, or a credit note if the company's unbilled credits outweigh its charges. */
export default function InvoiceForm({ defaultValues, header, onSuccess }) {
  const issueInvoice = useIssueInvoice();
  const form = useApiForm({
    schema,
    defaultValues,
    onSubmit: saveInvoice,
    onSuccess,
  });
  const recipient = useWatch({ control: form.control, name: 'company' });
  const previewQuery = useInvoiceFormPreview(form);
  const preview = previewQuery.data;

  async function saveInvoice({ company, ...draft }) {
    const { number } = await issueInvoice.mutateAsync({
      companyId: company.id,
      ...draft,
      expectedTotal: preview.total,
    });
    return `${number} issued to ${company.name}`;
  }

  return (
    <FormScreen
      form={form}
      submitTitle={
        preview?.isCreditNote ? 'Issue credit note' : 'Issue invoice'
      }
      price={{ query: previewQuery, describe: describeTotal }}
      confirmation={
        recipient && preview && buildConfirmation(recipient, preview)
      }
    >
      {header}
      <CompanyField label="Company" />
      <CellRow minWidth="minDateCell">
        <DateField name="periodStart" label="Period start" />
        <DateField name="periodEnd" label="Period end" />
      </CellRow>
      <Column gap="md">
        <SectionLabel title="Charges" />
        <UnbilledFeesField preview={preview} />
        <InvoiceLineFields />
        {preview && <InvoicePreviewCard preview={preview} />}
      </Column>
    </FormScreen>
  );
}
