import * as Haptics from 'expo-haptics';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  extendSelection,
  isSameSelection,
  isSlotFree,
} from '../../../lib/slots';
import { sizes, spacing } from '../../../theme/metrics';

const SCROLL_INTERVAL_MS = 16;
// Holding a slot near an edge, without moving, does not scroll.
const MIN_SCROLL_TRANSLATION = spacing.md;

/**
 * Tracks a drag over the slots, and scrolls the grid while the drag is at an edge of the viewport.
 * `gridScroll` is the result of useGridScroll.
 */
export function useSlotDrag({ roomDay, selection, gridScroll }) {
  const dragRef = useRef(null);
  const [draggedSelection, setDraggedSelection] = useState(null);
  const shownSelection = draggedSelection ?? selection;
  const isDragging = draggedSelection !== null;

  function getPointerY() {
    const { startY, startOffset, translationY } = dragRef.current;
    return startY + translationY + gridScroll.getOffset() - startOffset;
  }

  function getDragSelection() {
    const { anchorIndex } = dragRef.current;
    if (!isSlotFree(roomDay, anchorIndex)) return null;
    const targetIndex = Math.floor(getPointerY() / sizes.slot);
    return extendSelection(roomDay, anchorIndex, targetIndex);
  }

  function updateSelection() {
    const nextSelection = getDragSelection();
    if (!nextSelection || isSameSelection(nextSelection, draggedSelection))
      return;
    Haptics.selectionAsync();
    setDraggedSelection(nextSelection);
  }

  const followPointer = useEffectEvent(() => {
    // The drag can end before the effect's cleanup clears the timer.
    if (!dragRef.current || !draggedSelection) return;
    updateSelection();
    if (Math.abs(dragRef.current.translationY) < MIN_SCROLL_TRANSLATION) return;
    // Scrolling stops where the selection does.
    const top = draggedSelection.firstIndex * sizes.slot;
    const bottom = (draggedSelection.lastIndex + 1) * sizes.slot;
    gridScroll.scrollToward(Math.max(top, Math.min(getPointerY(), bottom)));
  });

  useEffect(() => {
    if (!isDragging) return undefined;
    const timer = setInterval(() => followPointer(), SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  /** `getOrigin` maps the first event to `{ anchorIndex, startY }`; `startY` is measured from the first slot. */
  function createDrag(getOrigin, onDrop) {
    return Gesture.Pan()
      .runOnJS(true)
      .onStart(event => {
        dragRef.current = {
          ...getOrigin(event),
          startOffset: gridScroll.getOffset(),
          translationY: event.translationY,
        };
        updateSelection();
      })
      .onUpdate(({ translationY }) => {
        // Null if a second finger has ended its own drag.
        if (!dragRef.current) return;
        dragRef.current.translationY = translationY;
        updateSelection();
      })
      .onEnd(({ translationY }, isSuccessful) => {
        if (!dragRef.current) return;
        dragRef.current.translationY = translationY;
        const nextSelection = getDragSelection();
        if (isSuccessful && nextSelection) onDrop(nextSelection);
        dragRef.current = null;
        setDraggedSelection(null);
      });
  }

  return { shownSelection, createDrag };
}
