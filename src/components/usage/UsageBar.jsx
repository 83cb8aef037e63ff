import { View } from 'react-native';
import { createStyleHook } from '../../theme';
import { radii, sizes, spacing } from '../../theme/metrics';

/** Decorative: the figures always stand beside it. */
export default function UsageBar({ service }) {
  const styles = useStyles();
  const { included, remaining, overageQuantity } = service;
  const usedIncluded = included - remaining;
  // Flex factors that sum to less than 1 leave the rest of the track empty.
  const scale = included + overageQuantity;
  return (
    <View aria-hidden style={styles.track}>
      {usedIncluded > 0 && (
        <View style={[styles.used, { flex: usedIncluded / scale }]} />
      )}
      {overageQuantity > 0 && (
        <View style={[styles.overage, { flex: overageQuantity / scale }]} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    gap: spacing.xxs,
    height: sizes.bar,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  used: {
    minWidth: sizes.bar,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  overage: {
    minWidth: sizes.bar,
    borderRadius: radii.pill,
    backgroundColor: colors.overage,
  },
}));
