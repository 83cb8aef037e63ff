import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';

/** Lays children out horizontally. `gap` names a spacing token. */
export default function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap = false,
  style,
  ...props
}) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap], alignItems: align, justifyContent: justify },
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
