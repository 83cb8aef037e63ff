import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { noop, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { sendRequest } from '../api/client';
import { useConnectivityStore } from '../stores/connectivityStore';

const HEALTH_POLL_INTERVAL_MS = 3000;

// sendRequest records the outcome in the connectivity store.
function checkServerHealth() {
  sendRequest({ url: '/health' }).catch(noop);
}

/** Pauses queries while offline, and polls an unreachable server until it answers. */
export function useConnectivityListener() {
  const hasNetwork = useConnectivityStore(state => state.hasNetwork);
  const isServerReachable = useConnectivityStore(
    state => state.isServerReachable,
  );

  useEffect(
    () =>
      addNetworkListener(({ isConnected }) =>
        useConnectivityStore.setState({ hasNetwork: isConnected !== false }),
      ),
    [],
  );

  useEffect(() => {
    onlineManager.setOnline(hasNetwork && isServerReachable);
    if (!hasNetwork || isServerReachable) return undefined;
    const timer = setInterval(checkServerHealth, HEALTH_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasNetwork, isServerReachable]);
}
