import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useIssueInvoice } from '../../../api/billing/deskInvoices';
import MemberField, {
  memberSchema,
} from '../../../components/accounts/members/MemberField';
import MemberLoader from '../../../components/accounts/members/MemberLoader';
import InvoiceLineFields, {
  EMPTY_LINE,
  lineSchema,
} from '../../../components/billing/invoices/InvoiceLineFields';
import InvoicePreviewCard from '../../../components/billing/invoices/InvoicePreviewCard';
import PlanFeeField from '../../../components/billing/invoices/PlanFeeField';
import { useInvoiceFormPreview } from '../../../components/billing/invoices/useInvoiceFormPreview';
import FormScreen from '../../../components/layout/FormScreen';
import CellRow from '../../../components/ui/CellRow';
import Column from '../../../components/ui/Column';
import DateField from '../../../components/ui/DateField';
import SectionLabel from '../../../components/ui/SectionLabel';
import { useApiForm } from '../../../hooks/useApiForm';
import { useToday } from '../../../hooks/useCenterTime';
import { getMonthPeriod } from '../../../lib/dates';
import { formatMoney } from '../../../lib/money';

const schema = z.object({
  member: memberSchema,
  periodStart: z.string(),
  periodEnd: z.string(),
  includePlanFee: z.boolean(),
  lines: z.array(lineSchema),
});

export default function NewInvoiceScreen({ route }) {
  return (
    <MemberLoader memberId={route.params?.memberId}>
      {member => <InvoiceForm initialMember={member} />}
    </MemberLoader>
  );
}

function InvoiceForm({ initialMember }) {
  const today = useToday();
  const issueInvoice = useIssueInvoice();
  const form = useApiForm({
    schema,
    defaultValues: {
      member: initialMember,
      ...getMonthPeriod(today),
      includePlanFee: false,
      lines: [EMPTY_LINE],
    },
    onSubmit: saveInvoice,
  });
  const recipient = useWatch({ control: form.control, name: 'member' });
  const previewQuery = useInvoiceFormPreview(form);
  const preview = previewQuery.data;
  const total = preview && formatMoney(preview.total, preview.currency);

  async function saveInvoice({ member, ...draft }) {
    const invoice = await issueInvoice.mutateAsync({
      memberId: member.id,
      ...draft,
      expectedTotal: preview.total,
    });
    return `${invoice.number} issued to ${member.name}`;
  }

  return (
    <FormScreen
      form={form}
      submitTitle="Issue invoice"
      price={{
        query: previewQuery,
        describe: () => ({ label: 'Total with tax', value: total }),
      }}
      confirmation={{
        title: `Invoice ${recipient?.name} for ${total}?`,
        message:
          'It is e-mailed at once. An issued invoice can be voided, not edited.',
        confirmTitle: 'Issue and send',
      }}
    >
      <MemberField />
      <CellRow minWidth="minDateCell">
        <DateField name="periodStart" label="Period start" />
        <DateField name="periodEnd" label="Period end" />
      </CellRow>
      <Column gap="md">
        <SectionLabel title="Charges" />
        <PlanFeeField preview={preview} />
        <InvoiceLineFields />
        {preview && <InvoicePreviewCard preview={preview} />}
      </Column>
    </FormScreen>
  );
}
