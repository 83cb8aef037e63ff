import { useFormContext, useWatch } from 'react-hook-form';
import Button from './Button';
import Column from './Column';
import DateField from './DateField';

/** A DateField with a button, titled `clearTitle`, that sets its value to null. */
export default function ClearableDateField({
  name,
  clearTitle,
  ...fieldProps
}) {
  const { setValue } = useFormContext();
  const date = useWatch({ name });
  return (
    <Column gap="sm">
      <DateField name={name} {...fieldProps} />
      {date && (
        <Button
          title={clearTitle}
          variant="tonal"
          compact
          onPress={() => setValue(name, null, { shouldDirty: true })}
        />
      )}
    </Column>
  );
}
