import { memo } from 'react';
import { View } from 'react-native';
import { applyBookedRanges, listFreeSelections } from '../../../lib/slots';
import { useNow } from '../../../stores/clockStore';
import { createStyleHook } from '../../../theme';
import { sizes } from '../../../theme/metrics';
import BoardEntry from './BoardEntry';
import FreeSlots from './FreeSlots';

export default memo(function RoomColumn({
  board,
  room,
  width,
  isBookable,
  onBookingPress,
}) {
  const styles = useStyles();
  const now = useNow();
  const ranges = board.items
    .filter(booking => booking.roomId === room.id)
    .map(booking => ({ start: booking.start, end: booking.end, booking }));
  const roomDay = applyBookedRanges(board.slots, ranges, now);
  const freeSelections = isBookable ? listFreeSelections(roomDay) : [];
  // A screen reader follows this order.
  const items = [...roomDay.bookedRanges, ...freeSelections].sort(
    (first, second) => first.firstIndex - second.firstIndex,
  );
  return (
    <View
      style={[
        styles.column,
        { width, height: board.slots.length * sizes.slot },
      ]}
    >
      {items.map(item =>
        item.booking ? (
          <BoardEntry
            key={item.booking.id}
            range={item}
            now={now}
            onPress={() => onBookingPress(item.booking)}
          />
        ) : (
          <FreeSlots
            key={item.firstIndex}
            room={room}
            roomDay={roomDay}
            selection={item}
          />
        ),
      )}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  column: { borderLeftWidth: sizes.border, borderLeftColor: colors.divider },
}));
