import { create } from 'zustand';

export const useConnectivityStore = create(() => ({
  hasNetwork: true,
  isServerReachable: true,
}));

/** An unreachable server counts as offline. */
export function useIsOnline() {
  return useConnectivityStore(
    state => state.hasNetwork && state.isServerReachable,
  );
}
