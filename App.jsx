import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { setApiUrl } from './src/api/client/httpClient';
import QueryProvider from './src/api/client/QueryProvider';
import AppErrorBoundary from './src/components/layout/AppErrorBoundary';
import SplashGate from './src/components/layout/SplashGate';
import UiProvider from './src/components/layout/UiProvider';
import { DeviceServicesContext } from './src/contexts/deviceServices';
import SocketListener from './src/listeners/SocketListener';
import { useAppStateListener } from './src/listeners/useAppStateListener';
import { useConnectivityListener } from './src/listeners/useConnectivityListener';
import { useDeepLinkListener } from './src/listeners/useDeepLinkListener';
import { useSessionListener } from './src/listeners/useSessionListener';
import RootNavigator from './src/navigation/RootNavigator';
import { useSessionStore } from './src/stores/sessionStore';
import { FONT_FILES } from './src/theme/typography';

export default function App({ apiUrl, deviceServices }) {
  const { status, token, memberId } = useSessionStore();
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady =
    status !== 'restoring' && (areFontsLoaded || Boolean(fontError));

  useEffect(() => setApiUrl(apiUrl), [apiUrl]);
  useSessionListener(deviceServices);
  useConnectivityListener();
  useAppStateListener();
  useDeepLinkListener();

  if (!isReady) return null;

  return (
    <DeviceServicesContext value={deviceServices}>
      {/* The key gives each session its own query cache and navigation state. */}
      <QueryProvider key={token} memberId={memberId}>
        <UiProvider>
          {token && <SocketListener token={token} />}
          <SplashGate>
            <AppErrorBoundary>
              <RootNavigator />
            </AppErrorBoundary>
          </SplashGate>
        </UiProvider>
      </QueryProvider>
    </DeviceServicesContext>
  );
}
