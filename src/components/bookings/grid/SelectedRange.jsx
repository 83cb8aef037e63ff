import { View } from 'react-native';
import { countHours, formatTimeRange } from '../../../lib/dates';
import { formatCount } from '../../../lib/text';
import { createStyleHook } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Text from '../../ui/Text';

const GRIP_HEIGHT = sizes.bar + spacing.xxs;

/** The selected range and its two grips. Touches pass through it. */
export default function SelectedRange({ range, style }) {
  const styles = useStyles();
  const hours = countHours(range);
  return (
    <View aria-hidden style={[styles.block, style]}>
      <View style={styles.labels}>
        <Text variant="label" color="onPrimary" compact>
          {formatTimeRange(range)}
        </Text>
        {hours >= 1 && (
          <Text variant="caption" color="onPrimary" compact>
            {formatCount(hours, 'hour')}
          </Text>
        )}
      </View>
      <View style={[styles.grip, styles.startGrip]} />
      <View style={[styles.grip, styles.endGrip]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  block: {
    borderRadius: radii.input,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  labels: {
    paddingTop: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.md,
  },
  grip: {
    position: 'absolute',
    alignSelf: 'center',
    width: sizes.logo,
    height: GRIP_HEIGHT,
    borderRadius: radii.pill,
    borderWidth: sizes.focusBorder,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  startGrip: { top: -GRIP_HEIGHT / 2 },
  endGrip: { bottom: -GRIP_HEIGHT / 2 },
}));
