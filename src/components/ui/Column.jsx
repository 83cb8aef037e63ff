import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';

/** Lays children out vertically. `gap` names a spacing token; `fill` takes the parent's free space. */
export default function Column({ gap, align, fill = false, style, ...props }) {
  return (
    <View
      style={[
        { gap: spacing[gap], alignItems: align },
        fill && styles.fill,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
