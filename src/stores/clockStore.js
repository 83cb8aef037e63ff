import { create } from 'zustand';

/** The current timestamp as state, so that screens that depend on the time re-render as it passes. */
export const useClockStore = create(() => ({ now: Date.now() }));

export function updateClock() {
  useClockStore.setState({ now: Date.now() });
}

export function useNow() {
  return useClockStore(state => state.now);
}
