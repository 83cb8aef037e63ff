import { create } from 'zustand';

/** `serverStatus` is 'reachable', 'unreachable', or 'unverified' while a health check decides. */
export const useConnectivityStore = create(() => ({
  hasNetwork: true,
  serverStatus: 'reachable',
}));

export function setServerStatus(serverStatus) {
  useConnectivityStore.setState({ serverStatus });
}

/** For a timeout or a failed socket connection, neither of which proves an outage. */
export function requestHealthCheck() {
  if (useConnectivityStore.getState().serverStatus === 'reachable')
    setServerStatus('unverified');
}

export function useIsOnline() {
  return useConnectivityStore(
    state => state.hasNetwork && state.serverStatus !== 'unreachable',
  );
}
