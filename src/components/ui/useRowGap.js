import { createContext, use, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTimeout } from '../../hooks/useTimeout';
import { timings } from '../../theme/motion';

/** True inside a FlashList cell, whose rows change whenever it is reused for another item. */
export const IsRecycledContext = createContext(false);

/** Returns the gap of the adjacent rows that are gone, or null for any other change, such as new search results. */
function findGap(previousKeys, keys, heightsByKey) {
  const remainingKeys = new Set(keys);
  const removedKeys = previousKeys.filter(key => !remainingKeys.has(key));
  const index = previousKeys.indexOf(removedKeys[0]);
  const isSingleGap = keys[index] === previousKeys[index + removedKeys.length];
  const height = removedKeys.reduce(
    (sum, key) => sum + (heightsByKey.get(key) ?? 0),
    0,
  );
  return isSingleGap && height > 0 ? { index, height } : null;
}

/**
 * After rows leave `keys`, `gap` is their `{ index, height }` for as long as it takes to close, and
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
