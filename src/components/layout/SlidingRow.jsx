import { useEffect, useRef } from 'react';
import Animated from 'react-native-reanimated';
import { IsRecycledContext, buildClosingStyle } from '../ui/useRowGap';

/**
 * A FlashList row that follows `rowGap`, the result of useRowGap. It moves only while a gap is
 * closing; a layout animation would also run each time that scrolling recycles the cell.
 */
export default function SlidingRow({ rowKey, index, rowGap, children }) {
  const { gap, setRowHeight } = rowGap;
  const heightRef = useRef(0);
  const isBelowGap = gap !== null && index >= gap.index;
  const slideStyle =
    isBelowGap &&
    buildClosingStyle(
      { transform: [{ translateY: gap.height }] },
      { transform: [{ translateY: 0 }] },
    );

  // A recycled cell gets no layout event if its height stays the same.
  useEffect(() => {
    setRowHeight(rowKey, heightRef.current);
  }, [rowKey, setRowHeight]);

  function handleLayout({ nativeEvent }) {
    heightRef.current = nativeEvent.layout.height;
    setRowHeight(rowKey, heightRef.current);
  }

  return (
    <Animated.View onLayout={handleLayout} style={slideStyle}>
      <IsRecycledContext value>{children}</IsRecycledContext>
    </Animated.View>
  );
}
