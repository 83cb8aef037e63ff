import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { COMPACT_FONT_SCALE, radii, spacing } from '../../theme/metrics';
import Text from './Text';

export default function Badge({ label, tone }) {
  const { color, backgroundColor } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text
        variant="badge"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ color }}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.pill,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
