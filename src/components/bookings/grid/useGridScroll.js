import { useRef } from 'react';
import { sizes, spacing } from '../../../theme/metrics';
import { GRID_TOP_PADDING } from './gridLayout';

const EDGE_MARGIN = spacing.xl;
const MAX_SCROLL_STEP = spacing.label;

/** Controls the scroll view of a DayGrid, which must receive `scrollProps`. */
export function useGridScroll() {
  const scrollRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const gridTopRef = useRef(0);

  function scrollTo(y) {
    scrollRef.current.scrollTo({ y, animated: false });
  }

  /** Records where the grid's card is, and scrolls to the slot at `firstVisibleIndex`. */
  function initializeScroll(cardLayout, firstVisibleIndex) {
    gridTopRef.current = cardLayout.y + GRID_TOP_PADDING;
    scrollTo(firstVisibleIndex * sizes.slot);
  }

  /** Scrolls one step if `gridY`, measured from the first slot, is near or beyond an edge of the viewport. */
  function scrollToward(gridY) {
    const { offset, height } = viewportRef.current;
    const viewportY = gridTopRef.current + gridY - offset;
    const topOverlap = EDGE_MARGIN - viewportY;
    const bottomOverlap = viewportY - (height - EDGE_MARGIN);
    if (topOverlap > 0)
      scrollTo(offset - Math.min(topOverlap, MAX_SCROLL_STEP));
    else if (bottomOverlap > 0)
      scrollTo(offset + Math.min(bottomOverlap, MAX_SCROLL_STEP));
  }

  return {
    initializeScroll,
    scrollToward,
    getOffset: () => viewportRef.current.offset,
    scrollProps: {
      ref: scrollRef,
      onScroll: ({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      },
      onLayout: ({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      },
    },
  };
}
