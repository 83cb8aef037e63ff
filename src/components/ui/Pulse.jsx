import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import Animated, {
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { timings } from '../../theme/motion';

const PEAK_SCALE = 1.25;

/**
 * Enlarges its children briefly when `isActive` turns true or, on a covered screen, once that screen is
 * focused again. In a recycled row, key it by the record.
 */
export default function Pulse({ isActive, children }) {
  const scale = useSharedValue(1);
  const wasActive = useRef(isActive);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    if (isActive && !wasActive.current)
      scale.set(
        withSequence(
          withTiming(PEAK_SCALE, timings.slide),
          withTiming(1, timings.slide),
        ),
      );
    wasActive.current = isActive;
  }, [isActive, isFocused, scale]);

  return (
    <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>
  );
}
