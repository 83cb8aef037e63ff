import { useToday } from '../../../hooks/useCenterTime';
import { useFormField } from '../../../hooks/useFormField';
import CellRow from '../../ui/CellRow';
import DateField from '../../ui/DateField';
import SegmentedControl from '../../ui/SegmentedControl';
import TextField from '../../ui/TextField';
import { PAYMENT_METHODS } from '../payments/paymentLabels';

export const MANUAL_METHODS = ['transfer', 'cash', 'check'];

/** A form's `method`, its date in the field `dateName`, and its `reference`. */
export default function MovementFields({ methods, dateName }) {
  const today = useToday();
  const getLabel = method => PAYMENT_METHODS[method].label;
  const { field } = useFormField('method', 'Method', getLabel);
  return (
    <>
      <SegmentedControl
        options={methods.map(value => ({ value, label: getLabel(value) }))}
        value={field.value}
        onChange={field.onChange}
      />
      <CellRow minWidth="minDateCell">
        <DateField name={dateName} label="Date" maxDate={today} />
        <TextField
          name="reference"
          label="Reference"
          optional
          autoCorrect={false}
          returnKeyType="done"
        />
      </CellRow>
    </>
  );
}
