// docs/app-release.md describes the settings.
const brand = require('./src/theme/brand.json');

const appId = process.env.APP_ID || 'app.portico.mobile';
const easProjectId = process.env.EAS_PROJECT_ID;
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

// Libraries declare these for features that the app does not use.
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_CALENDAR',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, which expo-notifications links for icon badges.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const plugins = [
  // Without the scene life cycle, an Xcode 27 build does not launch on iOS 27.
  ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  [
    'expo-calendar',
    {
      // Only iOS 16 asks before the event dialog. These options omit the descriptions of later versions.
      calendarPermission:
        'Portico uses your calendar to add a room booking that you choose.',
      writeOnlyAccess: true,
      writeOnlyCalendarPermission: false,
      remindersPermission: false,
    },
  ],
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
        'Portico uses the camera when you take a photo for your profile, a help request, a room or a piece of mail.',
      photosPermission:
        'Portico uses the photo you choose for your profile, a help request, a room, a logo or a piece of mail.',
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
  userInterfaceStyle: 'automatic',
  primaryColor: brand.color,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    supportsTablet: true,
    infoPlist: {
      LSApplicationQueriesSchemes: ['tel'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
      // For iPhones. Expo's `orientation` would also letterbox Android tablets; see useStackOptions.
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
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
    blockedPermissions: BLOCKED_PERMISSIONS,
  },
  plugins,
  extra: { eas: easProjectId ? { projectId: easProjectId } : {} },
};
