import Calendar from 'lucide-react-native/icons/calendar';
import { useFormField } from '../../hooks/useFormField';
import { formatDate } from '../../lib/dates';
import CalendarSheet from './CalendarSheet';
import PickerField from './PickerField';

function formatValue(date) {
  return date && formatDate(date, 'MMM d, yyyy');
}
/** A form's date, as `YYYY-MM-DD` or null. */
export default function DateField({
  name,
  label,
  minDate,
  maxDate,
  ...pickerProps
}) {
  const { field, fieldState } = useFormField(name, label, formatValue);
  return (
    <PickerField
      label={label}
      title={formatValue(field.value)}
      placeholder="Choose a date"
      icon={Calendar}
      error={fieldState.error}
      {...pickerProps}
    >
      {sheet => (
        <CalendarSheet
          title={label}
          date={field.value}
          minDate={minDate}
          maxDate={maxDate}
          onChange={field.onChange}
          {...sheet}
        />
      )}
    </PickerField>
  );
}
