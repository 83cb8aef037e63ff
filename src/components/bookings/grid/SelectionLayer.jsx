import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { getSelectedRange } from '../../../lib/slots';
import { sizes } from '../../../theme/metrics';
import { getRangeStyle } from './gridLayout';
import SelectedRange from './SelectedRange';
import SelectionHandle from './SelectionHandle';
import { useSlotDrag } from './useSlotDrag';

// A swipe that starts sooner scrolls the grid.
const DRAG_DELAY_MS = 200;

function getGridDragOrigin({ y, translationY }) {
  const startY = y - translationY;
  return { anchorIndex: Math.floor(startY / sizes.slot), startY };
}

/**
 * Draws the selection over `children`, the grid's rows. The state of a drag is kept here, so a drag
 * renders no row. `onComplete` ends a drag over the slots, and `onChange` a drag of a handle.
 */
export default function SelectionLayer({
  roomDay,
  selection,
  gridScroll,
  onComplete,
  onChange,
  onSlotTap,
  children,
}) {
  const { draftSelection, createDrag } = useSlotDrag({ roomDay, gridScroll });
  const shownSelection = draftSelection ?? selection;

  function createHandleDrag(anchorIndex, edgeIndex) {
    // From the slot's center, the edge snaps to the nearest line.
    const startY = (edgeIndex + 0.5) * sizes.slot;
    return createDrag(() => ({ anchorIndex, startY }), onChange);
  }

  const gridDrag = createDrag(getGridDragOrigin, onComplete)
    .activateAfterLongPress(DRAG_DELAY_MS)
    .withTestId('grid-drag');

  return (
    <>
      <GestureDetector gesture={gridDrag} touchAction="pan-y">
        <View collapsable={false}>
          {children}
          {shownSelection && (
            <SelectedRange
              range={getSelectedRange(roomDay, shownSelection)}
              style={getRangeStyle(shownSelection)}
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
            onSlotTap={onSlotTap}
          />
          <SelectionHandle
            name="end"
            boundaryIndex={selection.lastIndex + 1}
            drag={createHandleDrag(selection.firstIndex, selection.lastIndex)}
            onSlotTap={onSlotTap}
          />
        </>
      )}
    </>
  );
}
