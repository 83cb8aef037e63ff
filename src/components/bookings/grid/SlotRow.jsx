import { View } from 'react-native';
import { formatTime, formatTimeRange } from '../../../lib/dates';
import { createStyleHook } from '../../../theme';
import { sizes, spacing } from '../../../theme/metrics';
import { typography } from '../../../theme/typography';
import Badge from '../../ui/Badge';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

export default function SlotRow({ slot, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${formatTimeRange(slot)}, ${slot.status}`}
      aria-selected={isSelected}
      disabled={slot.status !== 'free'}
      disabledStyle={null}
      onPress={onPress}
      style={styles.row}
    >
      <TimeLabel instant={slot.start} />
      <View style={[styles.cell, slot.status === 'past' && styles.pastCell]} />
    </Touchable>
  );
}

/** Replaces a row at whose time the started selection can end. With `touchesRange`, the edge of a range replaces its line. */
export function EndRow({ instant, touchesRange, onPress }) {
  const styles = useStyles();
  const label = `Until ${formatTime(instant)}`;
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.row, touchesRange && styles.aboveRange]}
    >
      <TimeLabel instant={instant} />
      <View style={!touchesRange && styles.cell} />
      <View style={styles.endBadge}>
        <Badge label={label} tone="primary" />
      </View>
    </Touchable>
  );
}

/** As high as the EndRow that can replace it, since a change of the grid's height resets its scroll position. */
export function ClosingRow({ instant }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <TimeLabel instant={instant} />
    </View>
  );
}

function TimeLabel({ instant }) {
  const styles = useStyles();
  const time = formatTime(instant);
  return (
    <Text
      variant="caption"
      weight={time.endsWith(':00') ? 'semibold' : 'regular'}
      color="textMuted"
      compact
      style={styles.label}
    >
      {time}
    </Text>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row', height: sizes.slot },
  // Centered on the line at the slot's start.
  label: {
    width: sizes.timeLabel,
    marginTop: -typography.caption.lineHeight / 2,
  },
  cell: {
    flex: 1,
    borderTopWidth: sizes.border,
    borderTopColor: colors.divider,
  },
  endBadge: {
    position: 'absolute',
    right: 0,
    top: -typography.badge.lineHeight / 2 - spacing.xs,
  },
  aboveRange: { zIndex: 1 },
  pastCell: { backgroundColor: colors.background },
}));
