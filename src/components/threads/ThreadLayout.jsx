import { StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Footer from '../layout/Footer';

/**
 * Shrinks `children`, a MessageList, so that its end and `footer` stay above the keyboard. It must reach
 * the bottom of the window. KeyboardAvoidingView would measure that, and is wrong during a push transition.
 */
export default function ThreadLayout({ footer, children }) {
  const bottomInset = useSafeAreaInsets().bottom;
  // Negative while the keyboard is open.
  const keyboardOffset = useReanimatedKeyboardAnimation().height;
  // The keyboard covers the home indicator, so the footer's inset goes behind it.
  const keyboardStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(-keyboardOffset.get() - bottomInset, 0),
  }));
  return (
    <Animated.View style={[styles.content, keyboardStyle]}>
      {children}
      <Footer>{footer}</Footer>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
