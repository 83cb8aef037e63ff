import { useEffect, useRef } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { IsRecycledContext } from '../ui/useRowGap';

/**
 * A FlashList row that follows `rowGap`, the result of useRowGap. Its offset is 0 unless a gap is
 * closing; a layout animation would also run each time that scrolling recycles the cell.
 */
export default function SlidingRow({ rowKey, index, rowGap, children }) {
  const { gapIndex, gapHeight, setRowHeight } = rowGap;
  const heightRef = useRef(0);
  const isBelowGap = index >= gapIndex;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: isBelowGap ? gapHeight.get() : 0 }],
  }));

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
