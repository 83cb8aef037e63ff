import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const mockInjectJavaScript = jest.fn();

export default function FakeWebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
  return <View aria-label="Web page" {...props} />;
}
