import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { sizes, spacing } from '../../../theme/metrics';
import { GRID_TOP_PADDING } from './gridLayout';

// Less than the distance at which the scroll view takes the touch.
const DRAG_THRESHOLD = spacing.xs;

/**
 * The touch area of a handle, centered on the line above the slot at `boundaryIndex`. It is a child of
 * the card, because a phone delivers no touch outside a parent's bounds. It covers half of two slots,
 * so it passes a tap on to the slot under the finger.
 */
export default function SelectionHandle({
  name,
  boundaryIndex,
  drag,
  onSlotTap,
}) {
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ y }) =>
      onSlotTap(y < sizes.touchTarget / 2 ? boundaryIndex - 1 : boundaryIndex),
    );
  const gesture = Gesture.Race(
    drag.minDistance(DRAG_THRESHOLD).withTestId(`${name}-handle-drag`),
    tap.withTestId(`${name}-handle-tap`),
  );
  return (
    <View style={[styles.row, { top: boundaryIndex * sizes.slot }]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.touchArea} />
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: sizes.timeLabel,
    right: 0,
    marginTop: GRID_TOP_PADDING - sizes.touchTarget / 2,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  touchArea: { width: sizes.touchTarget, height: sizes.touchTarget },
});
