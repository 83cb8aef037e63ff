import { z } from 'zod/v3';
import {
  buildOptionalText,
  buildRequiredText,
  emailSchema,
} from '../../../lib/validation';
import TextField, { EMAIL_INPUT_PROPS } from '../../ui/TextField';

export const accountSchema = z.object({
  email: emailSchema,
  name: buildRequiredText('Enter their name'),
  phone: buildOptionalText(),
});

/** `children` follow the e-mail field. */
export default function AccountFields({
  showsEmail = true,
  emailHint,
  children,
}) {
  return (
    <>
      {showsEmail && (
        <TextField
          name="email"
          label="E-mail"
          hint={emailHint}
          {...EMAIL_INPUT_PROPS}
          nextField="name"
        />
      )}
      {children}
      <TextField
        name="name"
        label="Name"
        autoCapitalize="words"
        nextField="phone"
      />
      <TextField
        name="phone"
        label="Phone"
        optional
        hint="Only they and staff see it."
        inputMode="tel"
        returnKeyType="done"
      />
    </>
  );
}
