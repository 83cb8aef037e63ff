import { useFormContext } from 'react-hook-form';
import { useFormField } from '../../hooks/useFormField';
import Field from './Field';
import Input from './Input';

export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  placeholder: 'name@company.com',
};

/** A form's text input. The return key moves to the field named `nextField`. */
export default function TextField({
  name,
  label,
  optional,
  hint,
  nextField,
  ...inputProps
}) {
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useFormField(name, inputProps['aria-label'] ?? label);
  const returnKeyProps = nextField && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextField),
  };

  return (
    <Field label={label} optional={optional} hint={hint} error={error}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        hasError={Boolean(error)}
        {...returnKeyProps}
        {...inputProps}
      />
    </Field>
  );
}
