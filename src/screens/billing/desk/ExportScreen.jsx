import Banknote from 'lucide-react-native/icons/banknote';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useShareFile } from '../../../api/client/files';
import { listExportPeriods } from '../../../components/billing/exportPeriods';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import SubmitFooter from '../../../components/layout/SubmitFooter';
import Callout from '../../../components/ui/Callout';
import CellRow from '../../../components/ui/CellRow';
import ChoiceField from '../../../components/ui/ChoiceField';
import DateField from '../../../components/ui/DateField';
import Field from '../../../components/ui/Field';
import FilterChips from '../../../components/ui/FilterChips';
import ShareFileButton from '../../../components/ui/ShareFileButton';
import { useApiForm } from '../../../hooks/useApiForm';
import { useToday } from '../../../hooks/useCenterTime';

const RESOURCE_OPTIONS = [
  { value: 'invoices', label: 'Invoices', icon: FileText },
  { value: 'payments', label: 'Payments', icon: Banknote },
  { value: 'credit-notes', label: 'Credit notes', icon: FileMinus },
];
const DESCRIPTIONS_BY_RESOURCE = {
  invoices:
    'One row for each invoice issued in the period, void ones included, with its tax, total and balance.',
  payments:
    'One row for each payment received in the period. A reversal is a negative row on the day it was made.',
  'credit-notes':
    'One row for each credit note issued in the period, with its tax and total.',
};

const MEMBERS_FILE = {
  path: '/desk/exports/members',
  fileName: 'members.csv',
  mimeType: 'text/csv',
};

const schema = z
  .object({
    resource: z.string(),
    periodStart: z.string(),
    periodEnd: z.string(),
  })
  .refine(({ periodStart, periodEnd }) => periodStart <= periodEnd, {
    path: ['periodEnd'],
    message: "Can't be before the start",
  });

// Not a FormScreen: leaving loses nothing, so it must not ask first.
export default function ExportScreen() {
  const periods = listExportPeriods(useToday());
  const shareFile = useShareFile();
  const form = useApiForm({
    schema,
    defaultValues: { resource: 'invoices', ...periods[0].value },
    onSubmit: shareExport,
    // Stays open for the next export.
    onSuccess: () => {},
  });
  const values = useWatch({ control: form.control });
  const selectedPeriod = periods.find(
    ({ value }) =>
      value.periodStart === values.periodStart &&
      value.periodEnd === values.periodEnd,
  );

  function selectPeriod({ periodStart, periodEnd }) {
    form.setValue('periodStart', periodStart);
    form.setValue('periodEnd', periodEnd, { shouldValidate: true });
  }

  async function shareExport({ resource, ...period }) {
    await shareFile.mutateAsync({
      path: `/desk/exports/${resource}`,
      params: period,
      fileName: `${resource}_${period.periodStart}_${period.periodEnd}.csv`,
      mimeType: 'text/csv',
    });
  }

  return (
    <FormProvider {...form}>
      <Screen
        footer={
          <SubmitFooter
            title="Export CSV"
            icon={Share}
            loading={form.isPending}
            error={form.error}
            onPress={() => form.submitForm('Export CSV')}
          />
        }
      >
        <ScrollContent gap="field">
          <ChoiceField
            name="resource"
            label="Records"
            options={RESOURCE_OPTIONS}
          />
          <Field label="Period">
            <FilterChips
              label="Period"
              options={periods}
              value={selectedPeriod?.value}
              onChange={selectPeriod}
            />
          </Field>
          <CellRow minWidth="minDateCell">
            <DateField name="periodStart" label="From" />
            <DateField name="periodEnd" label="To" />
          </CellRow>
          <Callout
            tone="info"
            title="A spreadsheet for your accountant"
            message={DESCRIPTIONS_BY_RESOURCE[values.resource]}
          />
          <ShareFileButton
            title="Export the member list"
            icon={Users}
            file={MEMBERS_FILE}
          />
        </ScrollContent>
      </Screen>
    </FormProvider>
  );
}
