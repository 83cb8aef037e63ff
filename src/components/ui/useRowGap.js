import { createContext, use, useLayoutEffect, useRef, useState } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { timings } from '../../theme/motion';

/** True inside a FlashList cell, whose rows change whenever it is reused for another item. */
export const IsRecycledContext = createContext(false);

/** Returns the one row that is gone, or null for any other change, such as new search results. */
function findRemoval(previousKeys, keys) {
  const remainingKeys = new Set(keys);
  const removedKeys = previousKeys.filter(key => !remainingKeys.has(key));
  if (removedKeys.length !== 1) return null;
  const [key] = removedKeys;
  const index = previousKeys.indexOf(key);
  return keys[index] === previousKeys[index + 1] ? { key, index } : null;
}

/**
 * Closes the gap of a row that leaves `keys`. The gap is above `gapIndex`, and the shared value
 * `gapHeight` shrinks to 0 from the height that the row reported to `setRowHeight`.
 */
export function useRowGap(keys) {
  const isRecycled = use(IsRecycledContext);
  const heightsByKey = useRef(new Map());
  const gapHeight = useSharedValue(0);
  const [previousKeys, setPreviousKeys] = useState(keys);
  const [removal, setRemoval] = useState(null);

  if (!isRecycled && keys.join() !== previousKeys.join()) {
    setPreviousKeys(keys);
    setRemoval(findRemoval(previousKeys, keys));
  }

  useLayoutEffect(() => {
    if (!removal) return;
    gapHeight.set(heightsByKey.current.get(removal.key) ?? 0);
    gapHeight.set(withTiming(0, timings.slide));
  }, [gapHeight, removal]);

  return {
    gapIndex: removal?.index ?? Infinity,
    gapHeight,
    setRowHeight: (key, height) => heightsByKey.current.set(key, height),
  };
}
