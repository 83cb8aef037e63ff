import { View } from 'react-native';

/** A test ends the bank's page by firing `return` or `failure` on this view. */
export default function FakePaymentActionView(props) {
  return <View aria-label="Your bank" {...props} />;
}
