import * as NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { sendRequest } from '../api/client/httpClient';
import { useConnectivityStore } from '../stores/connectivityStore';

const HEALTH_POLL_INTERVAL_MS = 3000;

// By default, NetInfo polls a Google address on iOS. Only the center's server matters here.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Resolves to whether the server answered. sendRequest records a success in the connectivity store. */
function checkServerHealth() {
  return sendRequest({ url: '/health' }).then(
    () => true,
    () => false,
  );
}

/** Pauses queries while offline, and polls an unreachable server until it answers. */
export function useConnectivityListener() {
  const { hasNetwork, isServerReachable, needsHealthCheck } =
    useConnectivityStore(useShallow(state => state));

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) =>
        useConnectivityStore.setState({ hasNetwork: isConnected !== false }),
      ),
    [],
  );

  // Distinguishes one slow request or a blocked WebSocket from an unreachable server.
  useEffect(() => {
    if (!hasNetwork || !needsHealthCheck) return undefined;
    let isCurrent = true;
    checkServerHealth().then(isHealthy => {
      if (isCurrent && !isHealthy)
        useConnectivityStore.setState({ isServerReachable: false });
    });
    return () => {
      isCurrent = false;
    };
  }, [hasNetwork, needsHealthCheck]);

  useEffect(() => {
    onlineManager.setOnline(hasNetwork && isServerReachable);
    if (!hasNetwork || isServerReachable) return undefined;
    const timer = setInterval(checkServerHealth, HEALTH_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasNetwork, isServerReachable]);
}
