import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Footer from '../layout/Footer';

/** Shrinks `children`, a MessageList, so that its end and `footer` stay above the keyboard. */
export default function ThreadLayout({ footer, children }) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      automaticOffset
      // The keyboard covers the home indicator, so the footer's inset goes behind it.
      keyboardVerticalOffset={-insets.bottom}
      style={styles.content}
    >
      {children}
      <Footer>{footer}</Footer>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
