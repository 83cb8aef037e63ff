import Repeat from 'lucide-react-native/icons/repeat';
import { formatDate } from '../../lib/dates';
import Icon from '../ui/Icon';
import SelectField from '../ui/SelectField';

/** The `lastDate` value of a form: one of `repeatDates`, or null for a single booking. */
export default function RepeatField({ repeatDates }) {
  const options = [
    { value: null, label: 'Does not repeat' },
    ...repeatDates.map((date, index) => ({
      value: date,
      label: `Weekly until ${formatDate(date)}`,
      subtitle: `${index + 2} weeks`,
    })),
  ];
  return (
    <SelectField
      name="lastDate"
      label="Repeat"
      leading={<Icon icon={Repeat} />}
      options={options}
    />
  );
}
