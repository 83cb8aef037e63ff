import * as Haptics from 'expo-haptics';
import { StyleSheet } from 'react-native';
import { applySlotTap, containsIndex, countSlots } from '../../../lib/slots';
import Card from '../../ui/Card';
import BookedRange from './BookedRange';
import { GRID_TOP_PADDING } from './gridLayout';
import SelectionLayer from './SelectionLayer';
import SlotRow, { TimeLabel } from './SlotRow';

/** Calls `onChange` for every new selection, and `onComplete` too when a drag or a second tap ends a range. */
export default function DayGrid({ onComplete, onLayout, ...layerProps }) {
  const { roomDay, selection, onChange } = layerProps;

  function completeSelection(nextSelection) {
    onChange(nextSelection);
    if (nextSelection && countSlots(nextSelection) > 1)
      onComplete(nextSelection);
  }

  function handleSlotTap(index) {
    Haptics.selectionAsync();
    completeSelection(applySlotTap(roomDay, selection, index));
  }

  return (
    <Card style={styles.card} onLayout={onLayout}>
      <SelectionLayer
        {...layerProps}
        onComplete={completeSelection}
        onSlotTap={handleSlotTap}
      >
        {roomDay.slots.map((slot, index) => (
          <SlotRow
            key={slot.start}
            slot={slot}
            isSelected={containsIndex(selection, index)}
            onPress={() => handleSlotTap(index)}
          />
        ))}
        <TimeLabel instant={roomDay.slots.at(-1).end} />
        {roomDay.bookedRanges.map(range => (
          <BookedRange key={range.start} range={range} />
        ))}
      </SelectionLayer>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: GRID_TOP_PADDING },
});
