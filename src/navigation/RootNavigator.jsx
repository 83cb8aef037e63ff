import { NavigationContainer } from '@react-navigation/native';
import { useSessionStore } from '../stores/sessionStore';
import { useTheme } from '../theme';
import { buildNavigationTheme } from '../theme/libraryThemes';
import AuthNavigator from './AuthNavigator';
import MainNavigator from './MainNavigator';

export default function RootNavigator() {
  const theme = useTheme();
  const isSignedIn = useSessionStore(session => session.status === 'signedIn');
  return (
    <NavigationContainer theme={buildNavigationTheme(theme)}>
      {isSignedIn ? <MainNavigator /> : <AuthNavigator />}
    </NavigationContainer>
  );
}
