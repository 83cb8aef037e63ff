import { createContext, use, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTimeout } from '../../hooks/useTimeout';
import { timings } from '../../theme/motion';

/** True inside a FlashList cell, whose rows change whenever it is reused for another item. */
export const IsRecycledContext = createContext(false);

/** Returns the gap of the one row that is gone, or null for any other change, such as new search results. */
function findGap(previousKeys, keys, heightsByKey) {
  const remainingKeys = new Set(keys);
  const removedKeys = previousKeys.filter(key => !remainingKeys.has(key));
  if (removedKeys.length !== 1) return null;
  const index = previousKeys.indexOf(removedKeys[0]);
  const height = heightsByKey.get(removedKeys[0]);
  const isReplaced = keys[index] !== previousKeys[index + 1];
  return height && !isReplaced ? { index, height } : null;
}

/**
 * After a row leaves `keys`, `gap` is its `{ index, height }` for as long as it takes to close, and
 * otherwise null. Rows report their heights to `setRowHeight`.
 */
export function useRowGap(keys) {
  const isRecycled = use(IsRecycledContext);
  const isAnimated = !useReducedMotion() && !isRecycled;
  const [heightsByKey] = useState(() => new Map());
  const [previousKeys, setPreviousKeys] = useState(keys);
  const [gap, setGap] = useState(null);
  useTimeout(gap !== null, timings.slide.duration, () => setGap(null));

  if (isAnimated && keys.join() !== previousKeys.join()) {
    setPreviousKeys(keys);
    setGap(findGap(previousKeys, keys, heightsByKey));
  }

  return { gap, setRowHeight: (key, height) => heightsByKey.set(key, height) };
}

/** A Reanimated CSS animation, which starts in the commit that removes the row. A shared value would lag a frame. */
export function buildClosingStyle(from, to) {
  return {
    ...from,
    animationName: { from, to },
    animationDuration: timings.slide.duration,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'forwards',
  };
}
