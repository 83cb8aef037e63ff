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
 * `gridScroll` is the result of useGridScroll. `draftSelection` is null except during a drag.
 */
export function useSlotDrag({ roomDay, gridScroll }) {
  const dragRef = useRef(null);
  const [draftSelection, setDraftSelection] = useState(null);

  const isDragging = draftSelection !== null;

  function getPointerY() {
    const { startY, startOffset, translationY } = dragRef.current;
    return startY + translationY + gridScroll.getOffset() - startOffset;
  }

  function calculateDraft() {
    const { anchorIndex } = dragRef.current;
    if (!isSlotFree(roomDay, anchorIndex)) return null;
    const targetIndex = Math.floor(getPointerY() / sizes.slot);
    return extendSelection(roomDay, anchorIndex, targetIndex);
  }

  function updateDraft() {
    const nextSelection = calculateDraft();
    if (!nextSelection || isSameSelection(nextSelection, draftSelection))
      return;
    Haptics.selectionAsync();
    setDraftSelection(nextSelection);
  }

  const autoScrollGrid = useEffectEvent(() => {
    // The drag can end before the effect's cleanup clears the timer.
    if (!dragRef.current || !draftSelection) return;
    updateDraft();
    if (Math.abs(dragRef.current.translationY) < MIN_SCROLL_TRANSLATION) return;
    // Scrolling stops where the selection does.
    const top = draftSelection.firstIndex * sizes.slot;
    const bottom = (draftSelection.lastIndex + 1) * sizes.slot;
    gridScroll.scrollToward(Math.max(top, Math.min(getPointerY(), bottom)));
  });

  useEffect(() => {
    if (!isDragging) return undefined;
    const timer = setInterval(() => autoScrollGrid(), SCROLL_INTERVAL_MS);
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
        updateDraft();
      })
      .onUpdate(({ translationY }) => {
        // Null if a second finger has ended its own drag.
        if (!dragRef.current) return;
        dragRef.current.translationY = translationY;
        updateDraft();
      })
      .onEnd(({ translationY }, isSuccessful) => {
        if (!dragRef.current) return;
        dragRef.current.translationY = translationY;
        const nextSelection = calculateDraft();
        if (isSuccessful && nextSelection) onDrop(nextSelection);
        dragRef.current = null;
        setDraftSelection(null);
      });
  }

  return { draftSelection, createDrag };
}
