import * as Haptics from 'expo-haptics';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  extendSelection,
  getSelectedRange,
  isSameSelection,
  isSlotFree,
} from '../../lib/slots';
import { sizes } from '../../theme/metrics';
import { getBlockStyle } from './gridLayout';
import SelectionBlock from './SelectionBlock';
import SelectionHandle from './SelectionHandle';

// A swipe that starts sooner scrolls the grid.
const DRAG_DELAY_MS = 200;

/**
 * Draws the selection over `children`, the grid's rows. The state of a drag is kept here, so a drag
 * renders no row. `onSelect` ends a drag over the slots, and `onResize` a drag of a handle.
 */
export default function SelectionLayer({
  roomDay,
  selection,
  onSelect,
  onResize,
  onSlotTap,
  children,
}) {
  const [draggedSelection, setDraggedSelection] = useState(null);
  const shownSelection = draggedSelection ?? selection;

  function updateDrag(nextSelection) {
    if (!nextSelection || isSameSelection(nextSelection, shownSelection))
      return;
    Haptics.selectionAsync();
    setDraggedSelection(nextSelection);
  }

  function createDrag(getSelection, onDrop) {
    return Gesture.Pan()
      .runOnJS(true)
      .onStart(event => updateDrag(getSelection(event)))
      .onUpdate(event => updateDrag(getSelection(event)))
      .onEnd((event, isSuccessful) => {
        const nextSelection = getSelection(event);
        if (isSuccessful && nextSelection) onDrop(nextSelection);
      })
      .onFinalize(() => setDraggedSelection(null));
  }

  function getGridDragSelection({ y, translationY }) {
    const anchorIndex = Math.floor((y - translationY) / sizes.slot);
    if (!isSlotFree(roomDay, anchorIndex)) return null;
    return extendSelection(roomDay, anchorIndex, Math.floor(y / sizes.slot));
  }

  function createHandleDrag(anchorIndex, edgeIndex) {
    const getSelection = ({ translationY }) =>
      extendSelection(
        roomDay,
        anchorIndex,
        edgeIndex + Math.round(translationY / sizes.slot),
      );
    return createDrag(getSelection, onResize);
  }

  function forwardTap(index) {
    if (isSlotFree(roomDay, index)) onSlotTap(index);
  }

  const gridDrag = createDrag(getGridDragSelection, onSelect)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .withTestId('grid-drag');

  return (
    <>
      <GestureDetector gesture={gridDrag} touchAction="pan-y">
        <View collapsable={false}>
          {children}
          {shownSelection && (
            <SelectionBlock
              range={getSelectedRange(roomDay, shownSelection)}
              style={getBlockStyle(shownSelection)}
            />
          )}
        </View>
      </GestureDetector>
      {selection && (
        <>
          <SelectionHandle
            name="start"
            boundaryIndex={selection.firstIndex}
            drag={createHandleDrag(selection.lastIndex, selection.firstIndex)}
            onSlotTap={forwardTap}
          />
          <SelectionHandle
            name="end"
            boundaryIndex={selection.lastIndex + 1}
            drag={createHandleDrag(selection.firstIndex, selection.lastIndex)}
            onSlotTap={forwardTap}
          />
        </>
      )}
    </>
  );
}
