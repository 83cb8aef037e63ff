import {
  NavigationContainer,
  getStateFromPath,
  useLinkTo,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import DayChangeListener from '../listeners/DayChangeListener';
import OfflinePrefetcher from '../listeners/OfflinePrefetcher';
import { useIsOnline } from '../stores/connectivityStore';
import { useDeepLinkStore } from '../stores/deepLinkStore';
import { useSessionStore } from '../stores/sessionStore';
import { useTheme } from '../theme';
import { buildNavigationTheme } from '../theme/libraryThemes';
import AuthNavigator from './AuthNavigator';
import { LINKING } from './linking';
import MainNavigator from './MainNavigator';

export default function RootNavigator() {
  const theme = useTheme();
  const isSignedIn = useSessionStore(session => session.status === 'signedIn');
  // MainNavigator mounts its stack, and so becomes ready, once the Home query has data.
  const [isReady, setIsReady] = useState(false);
  // Announced here because every mounted screen has its own banner.
  useAnnouncement(!useIsOnline() && "You're offline");
  return (
    <NavigationContainer
      theme={buildNavigationTheme(theme)}
      linking={LINKING}
      onReady={() => setIsReady(true)}
    >
      {isSignedIn ? <MainNavigator /> : <AuthNavigator />}
      {isSignedIn && isReady && (
        <>
          <DayChangeListener />
          <DeepLinkHandler />
          <OfflinePrefetcher />
        </>
      )}
    </NavigationContainer>
  );
}

/** Opens the pending deep link. A path that matches no route is discarded. */
function DeepLinkHandler() {
  const linkTo = useLinkTo();
  const pendingPath = useDeepLinkStore(state => state.pendingPath);

  useEffect(() => {
    if (!pendingPath) return;
    useDeepLinkStore.setState({ pendingPath: null });
    if (getStateFromPath(pendingPath, LINKING.config)) linkTo(pendingPath);
  }, [linkTo, pendingPath]);

  return null;
}
