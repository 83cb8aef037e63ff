import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../App';
import { phoneServices } from '../src/device/phoneServices';
import { browserServices } from './fakes/browserServices';
import {
  FakeGoogleAccountDialog,
  fakeGoogleSignIn,
} from './fakes/fakeGoogleSignIn';

const isBrowser = Platform.OS === 'web';

// The dev server listens on Metro's host, one port above Metro.
const metroUrl = new URL(
  isBrowser ? window.location.origin : `http://${Constants.expoConfig.hostUri}`,
);
const apiUrl = `http://${metroUrl.hostname}:${Number(metroUrl.port) + 1}`;

const deviceServices = {
  ...(isBrowser ? browserServices : phoneServices),
  crashReporter: { reportError: console.error },
  googleSignIn: fakeGoogleSignIn,
};

function DevApp() {
  return (
    <SafeAreaProvider>
      <App apiUrl={apiUrl} deviceServices={deviceServices} />
      <FakeGoogleAccountDialog />
    </SafeAreaProvider>
  );
}

registerRootComponent(DevApp);
