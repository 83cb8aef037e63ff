import { renderHook } from '@testing-library/react-native';
import { GRID_TOP_PADDING } from '../../src/components/bookings/grid/gridLayout';
import { useGridScroll } from '../../src/components/bookings/grid/useGridScroll';

const OFFSET = 200;

it.each([
  ['up at the top edge', 5, [-1]],
  ['nowhere in the middle', 200, []],
  ['down at the bottom edge', 395, [1]],
])('scrolls %s of the viewport', (_name, viewportY, expectedDirections) => {
  const gridScroll = renderHook(useGridScroll).result.current;
  const { ref, onLayout, onScroll } = gridScroll.scrollProps;
  const scrollTo = jest.fn();
  ref.current = { scrollTo };
  gridScroll.initializeScroll({ y: 0 }, 0);
  onLayout({ nativeEvent: { layout: { height: 400 } } });
  onScroll({ nativeEvent: { contentOffset: { y: OFFSET } } });
  scrollTo.mockClear();

  gridScroll.scrollToward(OFFSET + viewportY - GRID_TOP_PADDING);

  expect(scrollTo.mock.calls.map(([{ y }]) => Math.sign(y - OFFSET))).toEqual(
    expectedDirections,
  );
});
