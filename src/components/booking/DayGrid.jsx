import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  applySlotTap,
  containsIndex,
  countSlots,
  extendSelection,
  getSelectedRange,
} from '../../lib/slots';
import { sizes, spacing } from '../../theme/metrics';
import Card from '../ui/Card';
import BookedBlock from './BookedBlock';
import SelectionBlock from './SelectionBlock';
import SlotRow, { TimeLabel } from './SlotRow';

// A swipe that starts sooner scrolls the grid.
const DRAG_DELAY_MS = 200;

/** Calls `onChange` for every new selection, and `onComplete` too when a drag or a second tap ends a range. */
export default function DayGrid({ roomDay, selection, onChange, onComplete }) {
  const [draggedSelection, setDraggedSelection] = useState(null);
  const shownSelection = draggedSelection ?? selection;

  function commitSelection(nextSelection, { isComplete }) {
    Haptics.selectionAsync();
    onChange(nextSelection);
    if (isComplete) onComplete(nextSelection);
  }

  function handleSlotPress(index) {
    const nextSelection = applySlotTap(roomDay, selection, index);
    commitSelection(nextSelection, {
      isComplete: nextSelection !== null && countSlots(nextSelection) > 1,
    });
  }

  function createDrag(getSelection, { isComplete }) {
    return Gesture.Pan()
      .runOnJS(true)
      .onStart(event => setDraggedSelection(getSelection(event)))
      .onUpdate(event => setDraggedSelection(getSelection(event)))
      .onEnd((event, isSuccessful) => {
        const nextSelection = getSelection(event);
        if (isSuccessful && nextSelection)
          commitSelection(nextSelection, {
            isComplete: isComplete && countSlots(nextSelection) > 1,
          });
      })
      .onFinalize(() => setDraggedSelection(null));
  }

  function getGridDragSelection({ y, translationY }) {
    const anchorIndex = Math.floor((y - translationY) / sizes.slot);
    if (roomDay.slots[anchorIndex]?.status !== 'free') return null;
    return extendSelection(roomDay, anchorIndex, Math.floor(y / sizes.slot));
  }

  function createHandleDrag(anchorIndex, edgeIndex) {
    const getSelection = ({ translationY }) =>
      extendSelection(
        roomDay,
        anchorIndex,
        edgeIndex + Math.round(translationY / sizes.slot),
      );
    return createDrag(getSelection, { isComplete: false }).minDistance(0);
  }

  const gridDrag = createDrag(getGridDragSelection, { isComplete: true })
    .activateAfterLongPress(DRAG_DELAY_MS)
    .withTestId('grid-drag');

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={gridDrag} touchAction="pan-y">
        <View collapsable={false}>
          {roomDay.slots.map((slot, index) => (
            <SlotRow
              key={slot.start}
              slot={slot}
              isSelected={containsIndex(selection, index)}
              onPress={() => handleSlotPress(index)}
            />
          ))}
          <TimeLabel instant={roomDay.slots.at(-1).end} />
          {roomDay.bookedRanges.map(range => (
            <BookedBlock
              key={range.start}
              range={range}
              style={getBlockStyle(range)}
            />
          ))}
          {shownSelection && (
            <SelectionBlock
              range={getSelectedRange(roomDay, shownSelection)}
              startDrag={
                selection &&
                createHandleDrag(selection.lastIndex, selection.firstIndex)
              }
              endDrag={
                selection &&
                createHandleDrag(selection.firstIndex, selection.lastIndex)
              }
              style={getBlockStyle(shownSelection)}
            />
          )}
        </View>
      </GestureDetector>
    </Card>
  );
}

function getBlockStyle(indexRange) {
  return [
    styles.block,
    {
      top: indexRange.firstIndex * sizes.slot + spacing.xxs,
      height: countSlots(indexRange) * sizes.slot - spacing.xxs - sizes.border,
    },
  ];
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.lg },
  block: { position: 'absolute', left: sizes.timeLabel, right: 0 },
});
