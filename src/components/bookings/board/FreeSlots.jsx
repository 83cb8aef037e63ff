import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { formatTimeRange, getDatePart } from '../../../lib/dates';
import { getSelectedRange } from '../../../lib/slots';
import { createStyleHook } from '../../../theme';
import { sizes } from '../../../theme/metrics';
import Touchable from '../../ui/Touchable';
import { TILE_STYLE, getSlotsStyle } from './boardLayout';

/**
 * One button for a run of free slots, which starts a booking at the slot under the finger. An activation
 * without a touch, as by a screen reader, starts at the first slot.
 */
export default function FreeSlots({ room, roomDay, selection }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const slots = roomDay.slots.slice(
    selection.firstIndex,
    selection.lastIndex + 1,
  );
  // A ref, because `onPress` can follow `onPressIn` without a render, or follow `onPressOut`.
  const touchedIndexRef = useRef(0);
  const [highlightedIndex, setHighlightedIndex] = useState(null);

  function handlePressIn({ nativeEvent: { locationY = 0 } }) {
    const index = Math.min(
      Math.trunc(locationY / sizes.slot),
      slots.length - 1,
    );
    touchedIndexRef.current = index;
    setHighlightedIndex(index);
  }

  function startBooking({ start, end }) {
    navigation.navigate('DeskRoomDay', {
      roomId: room.id,
      date: getDatePart(start),
      range: { start, end },
    });
  }

  return (
    <Touchable
      aria-label={`${room.name}, ${formatTimeRange(getSelectedRange(roomDay, selection))}, free`}
      requiresConnection
      onPressIn={handlePressIn}
      onPressOut={() => setHighlightedIndex(null)}
      onPress={() => startBooking(slots[touchedIndexRef.current] ?? slots[0])}
      onAccessibilityTap={() => startBooking(slots[0])}
      style={getSlotsStyle(selection)}
    >
      {highlightedIndex !== null && (
        <View style={[styles.slot, { top: highlightedIndex * sizes.slot }]}>
          <View style={styles.highlight} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  // `locationY` is relative to the touched view, which must be the button.
  slot: { height: sizes.slot, pointerEvents: 'none' },
  highlight: { ...TILE_STYLE, backgroundColor: colors.accent },
}));
