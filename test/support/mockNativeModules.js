require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
// Host components, because the real ones parse every attribute of every icon.
jest.mock('react-native-svg', () => ({
  __esModule: true,
  default: 'Svg',
  Circle: 'Circle',
  Defs: 'Defs',
  Ellipse: 'Ellipse',
  Line: 'Line',
  Path: 'Path',
  Pattern: 'Pattern',
  Polygon: 'Polygon',
  Polyline: 'Polyline',
  Rect: 'Rect',
  Svg: 'Svg',
}));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));

// Paper and the toast then set each final value at once, instead of rendering frames from timers outside act().
Object.defineProperty(require('react-native').Platform, 'isDisableAnimations', {
  value: true,
});

// React Native's mock of View lacks the commands that Android's ripple sends on a press.
require('react-native/Libraries/Components/View/ViewNativeComponent').Commands =
  { hotspotUpdate: jest.fn(), setPressed: jest.fn() };
