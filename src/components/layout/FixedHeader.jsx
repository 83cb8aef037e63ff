import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';

/** Controls that stay above a screen's scrolling content. */
export default function FixedHeader({ children }) {
  return <View style={styles.header}>{children}</View>;
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
