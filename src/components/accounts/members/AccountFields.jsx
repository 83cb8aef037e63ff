import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import User from 'lucide-react-native/icons/user';
import { useWatch } from 'react-hook-form';
import { z } from 'zod/v3';
import {
  buildOptionalText,
  buildRequiredText,
  emailSchema,
} from '../../../lib/validation';
import Callout from '../../ui/Callout';
import ChoiceField from '../../ui/ChoiceField';
import TextField, { EMAIL_INPUT_PROPS } from '../../ui/TextField';

const ROLE_OPTIONS = [
  { value: 'member', label: 'Member', icon: User },
  { value: 'staff', label: 'Staff', icon: ConciergeBell },
];

export const accountSchema = z.object({
  email: emailSchema,
  name: buildRequiredText('Enter their name'),
  phone: buildOptionalText(),
  role: z.enum(['member', 'staff']),
});

/** `children` follow the e-mail field. */
export default function AccountFields({ emailHint, children }) {
  const role = useWatch({ name: 'role' });
  return (
    <>
      <TextField
        name="email"
        label="E-mail"
        hint={emailHint}
        {...EMAIL_INPUT_PROPS}
        nextField="name"
      />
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
      <ChoiceField name="role" label="Role" options={ROLE_OPTIONS} />
      {role === 'staff' && (
        <Callout
          tone="info"
          message="Staff get the Desk tab, with every member's invoices, calls and mail."
        />
      )}
    </>
  );
}
