import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import { useShareFile } from '../../../api/client/files';
import { listExportPeriods } from '../../../components/billing/exportPeriods';
import { EXPORT_RESOURCES } from '../../../components/billing/exportResources';
import Screen from '../../../components/layout/Screen';
import ScrollContent from '../../../components/layout/ScrollContent';
import SubmitFooter from '../../../components/layout/SubmitFooter';
import Callout from '../../../components/ui/Callout';
import CellRow from '../../../components/ui/CellRow';
import DateField from '../../../components/ui/DateField';
import Field from '../../../components/ui/Field';
import FilterChips from '../../../components/ui/FilterChips';
import SelectField from '../../../components/ui/SelectField';
import ShareFileButton from '../../../components/ui/ShareFileButton';
import { useApiForm } from '../../../hooks/useApiForm';
import { useToday } from '../../../hooks/useCenterTime';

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
  const { description } = EXPORT_RESOURCES.find(
    ({ value }) => value === values.resource,
  );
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
          <SelectField
            name="resource"
            label="Records"
            options={EXPORT_RESOURCES}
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
            message={description}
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
