import { StyleSheet, View } from 'react-native';
import { getBookingPhase } from '../../../lib/bookings';
import { formatTimeRange } from '../../../lib/dates';
import { countSlots } from '../../../lib/slots';
import { useTheme } from '../../../theme';
import { spacing } from '../../../theme/metrics';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';
import { TILE_STYLE, getSlotsStyle } from './boardLayout';

// `stateLabel` tells a screen reader what only the color shows.
const APPEARANCES = {
  upcoming: { color: 'primary', background: 'primaryContainer' },
  running: { color: 'onPrimary', background: 'primary', stateLabel: 'now' },
  finished: {
    color: 'textMuted',
    background: 'surfaceMuted',
    stateLabel: 'ended',
  },
  blocked: { color: 'warning', background: 'warningContainer' },
};

/** A booking or a block. `range` is its part of the day, and holds it as `booking`. */
export default function BoardEntry({ range, now, onPress }) {
  const { colors } = useTheme();
  const { booking } = range;
  const isBlock = booking.status === 'blocked';
  const { color, background, stateLabel } =
    APPEARANCES[isBlock ? 'blocked' : getBookingPhase(booking, now)];
  const name = isBlock ? 'Blocked' : booking.member.name;
  const labels = [
    booking.room.name,
    formatTimeRange(range),
    name,
    booking.title,
    stateLabel,
  ];
  // A slot fits one line of each text.
  const textProps = {
    variant: 'micro',
    color,
    numberOfLines: countSlots(range),
    compact: true,
  };
  return (
    <Touchable
      aria-label={labels.filter(Boolean).join(', ')}
      onPress={onPress}
      style={getSlotsStyle(range)}
    >
      <View style={[styles.tile, { backgroundColor: colors[background] }]}>
        <Text {...textProps} weight="bold">
          {name}
        </Text>
        <Text {...textProps}>{booking.title}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...TILE_STYLE,
    paddingHorizontal: spacing.label,
    paddingTop: spacing.xs,
  },
});
