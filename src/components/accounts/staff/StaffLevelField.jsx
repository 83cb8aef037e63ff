import { useFormField } from '../../../hooks/useFormField';
import Column from '../../ui/Column';
import Field from '../../ui/Field';
import OptionRow from '../../ui/OptionRow';
import RowGroup from '../../ui/RowGroup';

const LABEL = 'Rights';

/** The form's `level`: the `value` of one of `levels`. */
export default function StaffLevelField({ levels, hint }) {
  const { field } = useFormField(
    'level',
    LABEL,
    value => levels.find(level => level.value === value).label,
  );
  return (
    <Field label={LABEL} hint={hint}>
      <Column role="radiogroup" aria-label={LABEL}>
        <RowGroup>
          {levels.map(level => (
            <OptionRow
              key={level.value}
              option={level}
              selectedValue={field.value}
              onSelect={field.onChange}
            />
          ))}
        </RowGroup>
      </Column>
    </Field>
  );
}
