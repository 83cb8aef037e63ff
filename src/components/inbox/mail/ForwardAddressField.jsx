import TextField from '../../ui/TextField';

export default function ForwardAddressField() {
  return (
    <TextField
      name="forwardAddress"
      label="Address"
      placeholder="Street, city, postal code and country"
      hint="We'll tell you when it's on its way, with the tracking number if there is one."
      autoComplete="street-address"
      autoCapitalize="words"
      multiline
    />
  );
}
