import { create } from 'zustand';

export const useConnectivityStore = create(() => ({
  hasNetwork: true,
  isServerReachable: true,
  // True from a timeout or a failed socket connection until any request succeeds.
  needsHealthCheck: false,
}));

export function requestHealthCheck() {
  useConnectivityStore.setState({ needsHealthCheck: true });
}

/** An unreachable server counts as offline. */
export function useIsOnline() {
  return useConnectivityStore(
    state => state.hasNetwork && state.isServerReachable,
  );
}
