import { View } from 'react-native';
import { createStyleHook, useTheme } from '../../theme';
import { radii, sizes, spacing } from '../../theme/metrics';
import BarFill from './BarFill';

/** Decorative. `segments` are `{ color, fraction }`; what they leave of 1 stays empty. */
export default function ShareBar({ segments }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.track}>
      <BarFill style={styles.segments}>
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
      </BarFill>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    height: sizes.bar,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  segments: { flex: 1, flexDirection: 'row', gap: spacing.xxs },
  segment: { flexShrink: 1, minWidth: sizes.bar, borderRadius: radii.pill },
}));
