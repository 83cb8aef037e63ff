import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../theme';
import { sizes, spacing } from '../../theme/metrics';

/** Shrinks `children`, a MessageList, so that its end and `footer` stay above the keyboard. */
export default function ThreadLayout({ footer, children }) {
  const styles = useStyles();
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
      <View
        style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
      >
        {footer}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  content: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
