import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READABLE_COLUMN, sizes, spacing } from '../../theme/metrics';
import { FooterHeightContext } from './footerHeight';

/** Returns the padding of a screen's scrolling content. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: insets.bottom + spacing.gutter,
  };
}

/** A screen's scrolling area. `gap` names the spacing between its children; `hero` precedes them, edge to edge. */
export default function ScrollContent({
  gap = 'md',
  caretClearance = sizes.caretClearance,
  hero,
  children,
  ...props
}) {
  const padding = useContentPadding();
  const footerHeight = use(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      // A form without a footer has its button below the field.
      bottomOffset={caretClearance + Math.max(footerHeight, sizes.button)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    >
      {hero}
      <View style={[styles.content, padding, { gap: spacing[gap] }]}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...READABLE_COLUMN, flexGrow: 1 },
});
