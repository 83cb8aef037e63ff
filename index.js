import { registerRootComponent } from 'expo';
import App from './App';
import { createCrashReporter } from './src/device/crashReporter';
import { createGoogleSignIn } from './src/device/googleSignIn';
import { phoneServices } from './src/device/phoneServices';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set at build time');

const deviceServices = {
  ...phoneServices,
  crashReporter: createCrashReporter({
    dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  }),
  googleSignIn: createGoogleSignIn({
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
  }),
};

function ReleaseApp() {
  return <App apiUrl={apiUrl} deviceServices={deviceServices} />;
}

registerRootComponent(ReleaseApp);
