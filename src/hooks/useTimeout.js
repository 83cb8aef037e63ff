import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once `isActive` has been true for `delayMs`. */
export function useTimeout(isActive, delayMs, onTimeout) {
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(() => handleTimeout(), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, isActive]);
}
