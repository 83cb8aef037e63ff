import { useEffect, useRef } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/**
 * Scrolls the child with `onTargetLayout` to the top when the keyboard opens. For a field in a WebView,
 * KeyboardAwareScrollView adds the bottom inset but cannot locate the field.
 */
export function useScrollOnKeyboard() {
  const scrollRef = useRef(null);
  const targetOffsetRef = useRef(0);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () =>
      scrollRef.current.scrollTo({ y: targetOffsetRef.current }),
    );
    return () => subscription.remove();
  }, []);

  function onTargetLayout({ nativeEvent }) {
    targetOffsetRef.current = nativeEvent.layout.y;
  }

  return { scrollRef, onTargetLayout };
}
