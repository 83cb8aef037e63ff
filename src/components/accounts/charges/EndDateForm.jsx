import { z } from 'zod/v3';
import { useApiForm } from '../../../hooks/useApiForm';
import { useValidValues } from '../../../hooks/useValidValues';
import { buildRequiredChoice } from '../../../lib/validation';
import FormScreen from '../../layout/FormScreen';
import Callout from '../../ui/Callout';
import ClearableDateField from '../../ui/ClearableDateField';
import EffectPreview from './EffectPreview';
import { useChangePrice } from './useChangePrice';

const requiredSchema = z.object({
  endDate: buildRequiredChoice('Choose the last day'),
});
const clearableSchema = z.object({ endDate: z.string().nullable() });

/** Sets or clears the `endDate` of `record`, a member or a company, through `mutation`. `changeKind` selects its preview. */
export default function EndDateForm({
  record,
  changeKind,
  mutation,
  header,
  hint,
}) {
  const schema = record.endDate ? clearableSchema : requiredSchema;
  const form = useApiForm({
    schema,
    defaultValues: { endDate: record.endDate },
    version: record.version,
    onSubmit: saveEndDate,
  });
  const price = useChangePrice(form, {
    kind: changeKind,
    id: record.id,
    data: useValidValues(form, schema),
  });

  async function saveEndDate(values) {
    await mutation.mutateAsync(values);
    return values.endDate ? 'Last day saved' : 'Last day cleared';
  }

  return (
    <FormScreen form={form} submitTitle="Save" price={price}>
      {header}
      <ClearableDateField
        name="endDate"
        label="Last day"
        placeholder="No last day"
        hint={hint}
        clearTitle="Clear last day"
      />
      <Callout
        tone="warning"
        message="Bookings after a last day are cancelled. Clearing it doesn't bring them back."
      />
      <EffectPreview price={price} />
    </FormScreen>
  );
}
