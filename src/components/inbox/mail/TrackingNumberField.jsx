import { z } from 'zod/v3';
import { buildOptionalText } from '../../../lib/validation';
import TextField from '../../ui/TextField';

export const trackingFormSchema = z.object({
  trackingNumber: buildOptionalText(),
});

export default function TrackingNumberField({ nextField }) {
  return (
    <TextField
      name="trackingNumber"
      label="Tracking number"
      optional
      hint="Leave it empty for untracked post."
      autoCapitalize="characters"
      autoCorrect={false}
      returnKeyType={nextField ? 'next' : 'done'}
      nextField={nextField}
    />
  );
}
