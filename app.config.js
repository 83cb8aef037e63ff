// docs/app-release.md describes the settings.
const brand = require('./src/theme/brand.json');

const appId = process.env.APP_ID || 'app.portico.mobile';
const easProjectId = process.env.EAS_PROJECT_ID;
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

// Libraries declare these for features that the app does not use.
const BLOCKED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const plugins = [
  [
    'expo-splash-screen',
    {
      image: './assets/splash.png',
      imageWidth: 112,
      backgroundColor: brand.lightBackground,
      dark: {
        image: './assets/splash.png',
        backgroundColor: brand.darkBackground,
      },
    },
  ],
  [
    'expo-notifications',
    {
      icon: './assets/notification-icon.png',
      color: brand.color,
      defaultChannel: 'default',
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission:
        'Portico uses the camera when you take a photo for your profile, a room or a piece of mail.',
      photosPermission:
        'Portico uses the photo you choose for your profile, a room or a piece of mail.',
      microphonePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
];

if (googleIosClientId) {
  // Google's iOS URL scheme is the client id with its labels reversed.
  const iosUrlScheme = googleIosClientId.split('.').reverse().join('.');
  plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
}

if (process.env.SENTRY_PROJECT) {
  plugins.push([
    '@sentry/react-native/expo',
    {
      organization: process.env.SENTRY_ORG,
      project: process.env.SENTRY_PROJECT,
    },
  ]);
}

module.exports = {
  name: 'Portico',
  slug: 'portico',
  scheme: 'portico',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: brand.color,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: appId,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON || undefined,
    // A backup would copy the offline cache off the phone.
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-background.png',
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-foreground.png',
    },
    blockedPermissions: BLOCKED_PERMISSIONS.map(
      name => `android.permission.${name}`,
    ),
  },
  plugins,
  extra: { eas: easProjectId ? { projectId: easProjectId } : {} },
};
