import { Easing } from 'react-native-reanimated';

const easing = Easing.out(Easing.cubic);

/** Configurations of withTiming, which skips the animation under the phone's reduce-motion setting. */
export const timings = {
  slide: { duration: 280, easing },
  fill: { duration: 450, easing },
};
