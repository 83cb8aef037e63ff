import { View } from 'react-native';
import { createStyleHook, useTheme } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';

/** Decorative. `segments` are `{ color, fraction }`; what they leave of 1 stays empty. */
export default function ShareBar({ segments }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.track}>
      {segments
        .filter(({ fraction }) => fraction > 0)
        .map(({ color, fraction }) => (
          <View
            key={color}
            style={[
              styles.segment,
              { width: `${100 * fraction}%`, backgroundColor: colors[color] },
            ]}
          />
        ))}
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
  segment: { flexShrink: 1, minWidth: sizes.bar, borderRadius: radii.pill },
}));
