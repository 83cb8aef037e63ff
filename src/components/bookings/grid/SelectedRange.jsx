import { View } from 'react-native';
import { countHours, formatTimeRange } from '../../../lib/dates';
import { formatCount } from '../../../lib/text';
import { createStyleHook } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Text from '../../ui/Text';

const HANDLE_HEIGHT = sizes.bar + spacing.xxs;

/** The selected range and its two handles. Touches pass through it. */
export default function SelectedRange({ range, style }) {
  const styles = useStyles();
  const hours = countHours(range);
  return (
    <View aria-hidden style={[styles.range, style]}>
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
      <View style={[styles.handle, styles.startHandle]} />
      <View style={[styles.handle, styles.endHandle]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  range: {
    borderRadius: radii.input,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
  labels: {
    paddingTop: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.md,
  },
  handle: {
    position: 'absolute',
    alignSelf: 'center',
    width: sizes.logo,
    height: HANDLE_HEIGHT,
    borderRadius: radii.pill,
    borderWidth: sizes.focusBorder,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  startHandle: { top: -HANDLE_HEIGHT / 2 },
  endHandle: { bottom: -HANDLE_HEIGHT / 2 },
}));
