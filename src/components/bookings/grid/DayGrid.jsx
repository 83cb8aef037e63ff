import * as Haptics from 'expo-haptics';
import { StyleSheet } from 'react-native';
import {
  applyRowTap,
  containsIndex,
  countSlots,
  isEndRow,
  isSlotFree,
} from '../../../lib/slots';
import Card from '../../ui/Card';
import BookedRange from './BookedRange';
import { GRID_TOP_PADDING } from './gridLayout';
import SelectionLayer from './SelectionLayer';
import SlotRow, { ClosingRow, EndRow } from './SlotRow';

/** Calls `onChange` for every new selection, and `onComplete` too when a drag or a second tap ends a range. */
export default function DayGrid({ onComplete, onLayout, ...layerProps }) {
  const { roomDay, selection, onChange } = layerProps;
  const { slots } = roomDay;
  const rowInstants = [...slots.map(slot => slot.start), slots.at(-1).end];

  function selectRow(index) {
    const nextSelection = applyRowTap(roomDay, selection, index);
    onChange(nextSelection);
    if (nextSelection?.stage === 'complete') onComplete(nextSelection);
  }

  function handleRowTap(index) {
    // A handle passes on its taps over any row.
    if (!isSlotFree(roomDay, index) && !isEndRow(roomDay, selection, index))
      return;
    Haptics.selectionAsync();
    selectRow(index);
  }

  function handleDragEnd(draggedSelection) {
    // A slow tap arrives as a drag within one slot.
    if (countSlots(draggedSelection) === 1)
      return selectRow(draggedSelection.firstIndex);
    onChange(draggedSelection);
    onComplete(draggedSelection);
  }

  function renderRow(instant, index) {
    const handlePress = () => handleRowTap(index);
    if (isEndRow(roomDay, selection, index))
      return (
        <EndRow
          key={instant}
          instant={instant}
          touchesRange={
            slots[index]?.status === 'booked' ||
            containsIndex(selection, index - 1)
          }
          onPress={handlePress}
        />
      );
    if (index === slots.length)
      return <ClosingRow key={instant} instant={instant} />;
    return (
      <SlotRow
        key={instant}
        slot={slots[index]}
        isSelected={containsIndex(selection, index)}
        onPress={handlePress}
      />
    );
  }

  return (
    <Card style={styles.card} onLayout={onLayout}>
      <SelectionLayer
        {...layerProps}
        onComplete={handleDragEnd}
        onSlotTap={handleRowTap}
      >
        {rowInstants.map(renderRow)}
        {roomDay.bookedRanges.map(range => (
          <BookedRange key={range.start} range={range} />
        ))}
      </SelectionLayer>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The closing row is the bottom padding.
  card: { paddingTop: GRID_TOP_PADDING, paddingBottom: 0 },
});
