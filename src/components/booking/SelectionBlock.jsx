import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { countHours, formatTimeRange } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import { createStyleHook } from '../../theme';
import { COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../theme/metrics';
import Text from '../ui/Text';

/** The selected range. Taps pass through it to the slots, except on its two handles. */
export default function SelectionBlock({ range, startDrag, endDrag, style }) {
  const styles = useStyles();
  const hours = countHours(range);
  return (
    <View style={[styles.block, style]}>
      <View aria-hidden style={styles.labels}>
        <Text
          variant="label"
          color="onPrimary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatTimeRange(range)}
        </Text>
        {hours >= 1 && (
          <Text
            variant="caption"
            color="onPrimary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatCount(hours, 'hour')}
          </Text>
        )}
      </View>
      {startDrag && <Handle gesture={startDrag} style={styles.startHandle} />}
      {endDrag && <Handle gesture={endDrag} style={styles.endHandle} />}
    </View>
  );
}

function Handle({ gesture, style }) {
  const styles = useStyles();
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.handle, style]}>
        <View style={styles.grip} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors, shadows }) => ({
  block: {
    borderRadius: radii.input,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
    pointerEvents: 'box-none',
  },
  labels: {
    paddingTop: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.md,
    pointerEvents: 'none',
  },
  handle: {
    position: 'absolute',
    alignSelf: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  startHandle: { top: -sizes.touchTarget / 2 },
  endHandle: { bottom: -sizes.touchTarget / 2 },
  grip: {
    width: sizes.logo,
    height: sizes.bar + spacing.xxs,
    borderRadius: radii.pill,
    borderWidth: sizes.focusBorder,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
}));
