import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useSendCode } from '../../../api/auth/sessions';
import { emailSchema } from '../../../lib/validation';
import Card from '../../ui/Card';
import MutationButton from '../../ui/MutationButton';
import TextField from '../../ui/TextField';

/** The form's `code`, which confirms its `email`. Shown once that is a valid address other than `savedEmail`. */
export default function EmailCodeField({ savedEmail }) {
  const sendCode = useSendCode();
  const email = emailSchema.safeParse(useWatch({ name: 'email' })).data;
  const variables = useMemo(() => ({ email }), [email]);
  if (!email || email === savedEmail) return null;
  return (
    <Card>
      <MutationButton
        title="Send a code"
        variant="tonal"
        mutation={sendCode}
        variables={variables}
        successMessage={`We sent a code to ${email}`}
      />
      <TextField
        name="code"
        label="6-digit code"
        hint="Saving signs you out on your other phones."
        inputMode="numeric"
        autoComplete="one-time-code"
      />
    </Card>
  );
}
