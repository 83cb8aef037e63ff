import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../../lib/dates';
import { SLOTS_PER_HOUR } from '../../../lib/slots';
import { createStyleHook } from '../../../theme';
import { sizes, spacing } from '../../../theme/metrics';
import Text from '../../ui/Text';

/** Draws each hour's label and line behind the columns. */
export default function HourLines({ slots }) {
  const styles = useStyles();
  const hours = [...slots.map(slot => slot.start), slots.at(-1).end].filter(
    (_, index) => index % SLOTS_PER_HOUR === 0,
  );
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {hours.map((instant, index) => (
        <View
          key={instant}
          style={[styles.row, { top: index * SLOTS_PER_HOUR * sizes.slot }]}
        >
          <Text
            variant="micro"
            color="textMuted"
            align="center"
            compact
            style={styles.label}
          >
            {formatTime(instant)}
          </Text>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // Centered on its `top`.
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    height: spacing.lg,
    marginTop: -spacing.lg / 2,
  },
  label: { width: sizes.timeLabel },
  line: { flex: 1, height: sizes.border, backgroundColor: colors.divider },
}));
