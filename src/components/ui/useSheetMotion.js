import { useEffect, useState } from 'react';
import { Animated, Easing, useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { sizes, spacing } from '../../theme/metrics';

const SLIDE_DURATION_MS = 280;
const DISMISS_POINTS_PER_SECOND = 800;

/** Returns a sheet's vertical offset, and the gesture that drags the sheet down to close it. */
export function useSheetMotion({ visible, onClose }) {
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const hiddenOffset = isMotionReduced ? 0 : height;
  const [translateY] = useState(() => new Animated.Value(hiddenOffset));

  useEffect(() => {
    if (!visible) return undefined;
    translateY.setValue(hiddenOffset);
    animateOffset(translateY, 0);
    return () => animateOffset(translateY, hiddenOffset);
  }, [hiddenOffset, translateY, visible]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) =>
      translateY.setValue(Math.max(0, translationY)),
    )
    .onEnd(({ translationY, velocityY }) => {
      animateOffset(translateY, 0);
      if (
        translationY > sizes.sheetDismissDistance ||
        velocityY > DISMISS_POINTS_PER_SECOND
      )
        onClose();
    });

  return { translateY, dragGesture };
}

function animateOffset(translateY, toValue) {
  Animated.timing(translateY, {
    toValue,
    duration: SLIDE_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();
}
