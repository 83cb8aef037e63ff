import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme';
import { radii, sizes } from '../../../theme/metrics';

/** A chart legend's mark. `color` names a theme color. */
export default function Swatch({ color }) {
  const { colors } = useTheme();
  return <View style={[styles.swatch, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  swatch: { width: sizes.dot, height: sizes.dot, borderRadius: radii.mark },
});
