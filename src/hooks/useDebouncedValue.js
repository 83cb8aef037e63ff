import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 200;

export function useDebouncedValue(value, delayMs = DEBOUNCE_DELAY_MS) {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs, value]);

  return debouncedValue;
}

/** Returns true until `value`, compared as JSON, has stopped changing. */
export function useIsDebouncing(value) {
  const serializedValue = JSON.stringify(value);
  return useDebouncedValue(serializedValue) !== serializedValue;
}
