import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useCurrentMember } from '../api/dashboards/home';
import { filterPermittedItems } from '../hooks/usePermissions';
import PushListener from '../listeners/PushListener';
import { useMailLogListener } from '../listeners/useMailLogListener';
import { useRecoveredPhotoListener } from '../listeners/useRecoveredPhotoListener';
import { useRightsListener } from '../listeners/useRightsListener';
import StartupScreen from '../screens/dashboards/StartupScreen';
import { DESK_ROUTES, MEMBER_ROUTES } from './routes';
import TabNavigator from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

/** The navigator has only these routes, so a screen closes once `member` may no longer see it. */
function listRoutes(member) {
  const routes =
    member.role === 'staff'
      ? { ...MEMBER_ROUTES, ...DESK_ROUTES }
      : MEMBER_ROUTES;
  return filterPermittedItems(
    Object.entries(routes).map(([name, route]) => ({ name, ...route })),
    member,
  );
}

export default function MainNavigator() {
  const stackOptions = useStackOptions();
  const member = useCurrentMember();
  useRightsListener();
  useRecoveredPhotoListener();
  useMailLogListener(member?.role);

  if (!member) return <StartupScreen />;

  return (
    <>
      <Stack.Navigator screenOptions={stackOptions}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ title: 'Portico', headerShown: false }}
        />
        {listRoutes(member).map(({ name, screen, title }) => (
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
