import * as NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { sendAnonymousRequest } from '../api/client/httpClient';
import {
  setServerStatus,
  useConnectivityStore,
  useIsOnline,
} from '../stores/connectivityStore';

const HEALTH_POLL_INTERVAL_MS = 3000;

// By default, NetInfo polls a Google address on iOS. Only the center's server matters here.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A success sets the status to 'reachable' in sendAnonymousRequest. */
function checkServerHealth() {
  sendAnonymousRequest({ url: '/health' }).catch(() => {
    if (useConnectivityStore.getState().serverStatus === 'unverified')
      setServerStatus('unreachable');
  });
}

/** Pauses queries while offline, and polls an unreachable server until it responds. */
export function useConnectivityListener() {
  const { hasNetwork, serverStatus } = useConnectivityStore(
    useShallow(state => state),
  );
  const isOnline = useIsOnline();

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) =>
        useConnectivityStore.setState({ hasNetwork: isConnected !== false }),
      ),
    [],
  );

  useEffect(() => onlineManager.setOnline(isOnline), [isOnline]);

  useEffect(() => {
    if (!hasNetwork || serverStatus === 'reachable') return undefined;
    if (serverStatus === 'unverified') return checkServerHealth();
    const timer = setInterval(checkServerHealth, HEALTH_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasNetwork, serverStatus]);
}
