import { useFormField } from '../../hooks/useFormField';
import RowGroup from './RowGroup';
import SwitchRow from './SwitchRow';

/** A form's boolean. `describeValue` maps it to the row's subtitle. */
export default function SwitchField({ name, label, describeValue }) {
  const { field } = useFormField(name, label, isOn => (isOn ? 'on' : 'off'));
  return (
    <RowGroup>
      <SwitchRow
        title={label}
        subtitle={describeValue(field.value)}
        value={field.value}
        onChange={field.onChange}
      />
    </RowGroup>
  );
}
