import { useWatch } from 'react-hook-form';

/** Returns the output of `schema` for the form's current values, or null while they are invalid. */
export function useValidValues({ control }, schema) {
  return schema.safeParse(useWatch({ control })).data ?? null;
}
