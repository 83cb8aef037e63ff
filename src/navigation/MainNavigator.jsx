import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { removeDeskQueries } from '../api/client/cacheCleanup';
import { useCurrentMember } from '../api/dashboards/home';
import PushListener from '../listeners/PushListener';
import StartupScreen from '../screens/dashboards/StartupScreen';
import { useTheme } from '../theme';
import { buildStackOptions } from '../theme/libraryThemes';
import { DESK_ROUTES, MEMBER_ROUTES } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

export default function MainNavigator() {
  const theme = useTheme();
  const member = useCurrentMember();
  const queryClient = useQueryClient();
  const role = member?.role;

  useEffect(() => {
    if (role === 'member') removeDeskQueries(queryClient.getQueryCache());
  }, [queryClient, role]);

  if (!member) return <StartupScreen />;

  const routes =
    role === 'staff' ? { ...MEMBER_ROUTES, ...DESK_ROUTES } : MEMBER_ROUTES;
  return (
    <>
      <Stack.Navigator screenOptions={buildStackOptions(theme)}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ title: 'Portico', headerShown: false }}
        />
        {Object.entries(routes).map(([name, { screen, title }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screen}
            options={{ title }}
          />
        ))}
      </Stack.Navigator>
      <PushListener />
    </>
  );
}
