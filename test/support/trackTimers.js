import { act } from '@testing-library/react-native';

/**
 * Runs each timeout and animation frame in act(), because FlashList and the tab navigator set state
 * from them. Returns a function that clears the pending ones, which would keep the test file in memory.
 */
export function trackTimers() {
  const setRealTimeout = global.setTimeout;
  const timers = [];
  global.setTimeout = (callback, delayMs, ...args) => {
    const timer = setRealTimeout(() => {
      act(() => {
        callback(...args);
      });
    }, delayMs);
    timers.push(timer);
    // A timer that a late response starts must not keep the Jest process alive.
    return timer.unref();
  };
  return () => timers.forEach(timer => clearTimeout(timer));
}
