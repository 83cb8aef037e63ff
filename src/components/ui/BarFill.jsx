import { useEffect } from 'react';
import Animated, { useSharedValue, withTiming } from 'react-native-reanimated';
import { timings } from '../../theme/motion';

/** Grows the bars in it when they first appear: from the left edge, or vertically from `baselineY`. */
export default function BarFill({ baselineY, style, children }) {
  const scale = useSharedValue(0);
  useEffect(() => {
    scale.set(withTiming(1, timings.fill));
  }, [scale]);

  const fillStyle =
    baselineY === undefined
      ? { transformOrigin: 'left', transform: [{ scaleX: scale }] }
      : { transformOrigin: [0, baselineY, 0], transform: [{ scaleY: scale }] };
  return <Animated.View style={[style, fillStyle]}>{children}</Animated.View>;
}
