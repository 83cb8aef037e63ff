import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';

/** One line of chips that scrolls to the screen's edges, past the gutter. */
export default function ChipRow(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
