import { create } from 'zustand';

export const useConnectivityStore = create(() => ({
  hasNetwork: true,
  isServerReachable: true,
  // True from a request's timeout until any request succeeds.
  hasTimedOut: false,
}));

/** An unreachable server counts as offline. */
export function useIsOnline() {
  return useConnectivityStore(
    state => state.hasNetwork && state.isServerReachable,
  );
}
