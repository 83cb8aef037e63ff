import { StyleSheet } from 'react-native';
import { useKeyboardHandler } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Footer from '../layout/Footer';

/**
 * Shrinks `children`, a MessageList, so that its end and `footer` stay above the keyboard. It must reach
 * the bottom of the window. KeyboardAvoidingView would measure that, and is wrong during a push transition.
 */
export default function ThreadLayout({ footer, children }) {
  const bottomInset = useSafeAreaInsets().bottom;
  const keyboardHeight = useKeyboardHeight();
  // The keyboard covers the home indicator, so the footer's inset goes behind it.
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(keyboardHeight.get() - bottomInset, 0),
  }));
  return (
    <Animated.View style={[styles.content, keyboardStyle]}>
      {children}
      <Footer>{footer}</Footer>
    </Animated.View>
  );
}

/** Follows every frame. On iOS, useReanimatedKeyboardAnimation jumps to the final height. */
function useKeyboardHeight() {
  const height = useSharedValue(0);
  function setHeight(event) {
    'worklet';
    height.set(event.height);
  }
  useKeyboardHandler(
    { onMove: setHeight, onInteractive: setHeight, onEnd: setHeight },
    [],
  );
  return height;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
