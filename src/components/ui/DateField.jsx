import Calendar from 'lucide-react-native/icons/calendar';
import { useController } from 'react-hook-form';
import { formatDate } from '../../lib/dates';
import CalendarSheet from './CalendarSheet';
import PickerField from './PickerField';

/** A form's date, as `YYYY-MM-DD` or null. */
export default function DateField({
  name,
  label,
  minDate,
  maxDate,
  ...pickerProps
}) {
  const { field, fieldState } = useController({ name });
  return (
    <PickerField
      label={label}
      title={field.value && formatDate(field.value, 'MMM d, yyyy')}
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
