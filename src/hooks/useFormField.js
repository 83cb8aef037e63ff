import { createContext, use, useEffect } from 'react';
import { useController } from 'react-hook-form';

/** Maps the name of each of a form's fields to a function that words a value, as "Label: text". */
export const FormFieldsContext = createContext(new Map());

/** Like useController. It also registers how to describe the field if someone else changes it. */
export function useFormField(name, label, formatValue = value => value) {
  const fieldsByName = use(FormFieldsContext);
  useEffect(() => {
    fieldsByName.set(
      name,
      value => `${label}: ${formatValue(value) || 'empty'}`,
    );
  });
  return useController({ name });
}
