import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { sizes, spacing } from '../../theme/metrics';
import { timings } from '../../theme/motion';

const DISMISS_POINTS_PER_SECOND = 800;

/** Returns a sheet's vertical offset, and the gesture that drags the sheet down to close it. */
export function useSheetMotion({ visible, onClose }) {
  const { height } = useWindowDimensions();
  const translateY = useSharedValue(height);

  useEffect(() => {
    translateY.set(withTiming(visible ? 0 : height, timings.slide));
  }, [height, translateY, visible]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => translateY.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      translateY.set(withTiming(0, timings.slide));
      if (
        translationY > sizes.sheetDismissDistance ||
        velocityY > DISMISS_POINTS_PER_SECOND
      )
        onClose();
    });

  return { translateY, dragGesture };
}
