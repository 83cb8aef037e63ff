const ES_MODULE_PACKAGES =
  'lucide-react-native|rettime|until-async|@open-draft|@shopify/flash-list';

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
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: [buildProject('ios'), buildProject('android')],
  // A file's first test also compiles the modules that React Native loads lazily.
  testTimeout: 90_000,
};
