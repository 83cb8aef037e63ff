import { createNativeStackNavigator } from '@react-navigation/native-stack';
import CodeEntryScreen from '../screens/auth/CodeEntryScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator();

export default function AuthNavigator() {
  const stackOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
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
