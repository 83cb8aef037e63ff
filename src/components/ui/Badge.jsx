import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { radii, spacing } from '../../theme/metrics';
import Text from './Text';

export default function Badge({ label, tone }) {
  const { color, backgroundColor } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Text variant="badge" compact style={{ color }}>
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
