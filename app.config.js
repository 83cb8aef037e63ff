const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

// Google's iOS URL scheme is the client id with its labels reversed.
const googlePlugins = googleIosClientId
  ? [
      [
        '@react-native-google-signin/google-signin',
        { iosUrlScheme: googleIosClientId.split('.').reverse().join('.') },
      ],
    ]
  : [];

module.exports = {
  name: 'Portico',
  slug: 'portico',
  scheme: 'portico',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  plugins: [
    'expo-splash-screen',
    ['expo-secure-store', { faceIDPermission: false }],
    ...googlePlugins,
  ],
};
