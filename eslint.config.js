const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A directory of src/ imports only from those after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'listeners',
  'hooks',
  'api',
  'stores',
  'contexts',
  'theme',
  'lib',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: [...LAYERS.slice(0, index), 'device'].map(name => `./src/${name}`),
}));

// Their barrel imports add up to 2 MB each to the bundle.
const SUBPATH_ONLY_PACKAGES = [
  'lucide-react-native',
  'zod',
  'date-fns',
  'react-native-calendars',
];

const PLATFORM_IMPORT = {
  name: 'react-native',
  importNames: ['Platform'],
  message: 'Only the kit and src/device/ are tested under both Jest presets.',
};

module.exports = defineConfig([
  globalIgnores(['server/.venv', '**/dist', '**/.expo', 'src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', ...SUBPATH_ONLY_PACKAGES],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.property.name='mutate'][arguments.length=2]",
          message: 'These callbacks are dropped on unmount. Use useWrite.',
        },
      ],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true } },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './App.jsx', './index.js'],
              from: ['./dev', './test', './e2e'],
            },
          ],
        },
      ],
    },
  },
  { files: ['src/**', 'App.jsx'], rules: { 'no-console': 'error' } },
  {
    files: ['src/**', 'App.jsx'],
    ignores: ['src/components/{ui,layout}/**', 'src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...SUBPATH_ONLY_PACKAGES,
        PLATFORM_IMPORT,
      ],
    },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.jest, __dirname: 'readonly' } },
  },
  {
    files: ['scripts/**', 'e2e/**', 'dev/start.js', '**/*.config.js'],
    languageOptions: { globals: globals.node },
  },
]);
