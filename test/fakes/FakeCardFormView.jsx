import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** A test posts the page's messages by firing `message` on this view. */
export default function FakeCardFormView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ submitCard: jest.fn() }));
  return <View aria-label="Card details" {...props} />;
}
