import { View } from 'react-native';
import { formatTime } from '../../../lib/dates';
import { createStyleHook } from '../../../theme';
import { radii, sizes, spacing } from '../../../theme/metrics';
import Row from '../../ui/Row';
import Text from '../../ui/Text';

const SLOTS_PER_LABEL = 8;

/** A day at a glance: one mark per slot, colored where the slot is free. */
export default function SlotStrip({ slots }) {
  const styles = useStyles();
  return (
    <Row gap="xxs">
      {slots.map(slot => (
        <View
          key={slot.start}
          style={[styles.mark, slot.status === 'free' && styles.freeMark]}
        />
      ))}
    </Row>
  );
}

export function TimeAxis({ slots }) {
  const labelInstants = [
    ...slots
      .filter((_, index) => index % SLOTS_PER_LABEL === 0)
      .map(slot => slot.start),
    slots.at(-1).end,
  ];
  return (
    <Row aria-hidden justify="space-between">
      {labelInstants.map(instant => (
        <Text key={instant} variant="micro" color="textMuted" compact>
          {formatTime(instant)}
        </Text>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  mark: {
    flex: 1,
    height: sizes.bar + spacing.xxs,
    borderRadius: radii.mark,
    backgroundColor: colors.divider,
  },
  freeMark: { backgroundColor: colors.accent },
}));
