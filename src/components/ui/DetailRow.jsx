import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import Row from './Row';
import Text from './Text';

/** A label and its value, for a RowGroup. */
export default function DetailRow({ label, value }) {
  return (
    <Row accessible justify="space-between" wrap style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <Text variant="label" selectable style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.card, paddingVertical: spacing.md },
  // Breaks a value without spaces, such as a link.
  value: { maxWidth: '100%' },
});
