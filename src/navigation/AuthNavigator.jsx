import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CodeEntryScreen from '../screens/auth/CodeEntryScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import { useTheme } from '../theme';
import { buildStackOptions } from '../theme/libraryThemes';

const Stack = createNativeStackNavigator();

export default function AuthNavigator() {
  const theme = useTheme();
  return (
    <Stack.Navigator screenOptions={buildStackOptions(theme)}>
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={{ title: 'Sign in', headerShown: false }}
      />
      <Stack.Screen
        name="CodeEntry"
        component={CodeEntryScreen}
        options={{ title: '' }}
      />
    </Stack.Navigator>
  );
}
