import { View } from 'react-native';
import { formatTime, formatTimeRange } from '../../../lib/dates';
import { createStyleHook } from '../../../theme';
import { sizes } from '../../../theme/metrics';
import { typography } from '../../../theme/typography';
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

export function TimeLabel({ instant }) {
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
  pastCell: { backgroundColor: colors.background },
}));
