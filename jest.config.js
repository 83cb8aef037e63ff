const ES_MODULE_PACKAGES =
  'lucide-react-native|rettime|until-async|@open-draft|@shopify/flash-list';
const PRECOMPILED_FILE_PATTERN = '/node_modules/.+/lib/commonjs/.+\\.js$';

// ESLint allows `Platform` only in the kit and in src/device/, so only their tests run under both presets.
const ANDROID_TESTS = [
  '<rootDir>/test/common/{device,kit}/**/*.test.js?(x)',
  '<rootDir>/test/**/*.test.android.js?(x)',
];

function buildProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [nodeModulesPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFiles: ['<rootDir>/test/support/mockNativeModules.js'],
    setupFilesAfterEnv: [
      '<rootDir>/test/support/failOnWarnings.js',
      '<rootDir>/test/support/setup.js',
    ],
    testEnvironment: '<rootDir>/test/support/environment.js',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
      ...otherPatterns,
      PRECOMPILED_FILE_PATTERN,
    ],
    clearMocks: true,
    // Timers fire only while Testing Library advances them. msw needs the real task queues.
    fakeTimers: {
      enableGlobally: true,
      doNotFake: [
        'nextTick',
        'queueMicrotask',
        'setImmediate',
        'clearImmediate',
      ],
    },
  };
}

module.exports = {
  projects: [
    buildProject('ios'),
    { ...buildProject('android'), testMatch: ANDROID_TESTS },
  ],
  maxWorkers: '100%',
  // A file's first test also compiles the modules that React Native loads lazily.
  testTimeout: 90_000,
};
