const { availableParallelism } = require('node:os');

const ES_MODULE_PACKAGES =
  'lucide-react-native|rettime|until-async|@open-draft|@shopify/flash-list';
const PRECOMPILED_FILE_PATTERN = '/node_modules/.+/lib/commonjs/.+\\.js$';

function buildProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [nodeModulesPattern, ...otherPatterns] = preset.transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFiles: ['<rootDir>/test/support/mockNativeModules.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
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
  projects: [buildProject('ios'), buildProject('android')],
  // One more than the cores, because a worker idles during each simulated press and poll.
  maxWorkers: availableParallelism() + 1,
  // A file's first test also compiles the modules that React Native loads lazily.
  testTimeout: 90_000,
};
