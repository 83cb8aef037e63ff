// Loads only the Paper components that the app imports.
const PAPER_PLUGIN = 'react-native-paper/babel';

// Metro selects this profile by itself. Without it, Jest compiles classes and async functions to ES5.
const TEST_OPTIONS = { unstable_transformProfile: 'hermes-stable' };

const TEST_LIBRARY_OPTIONS = {
  ...TEST_OPTIONS,
  // Jest evaluates modules anew for each test file, so a library's modules load on first use.
  lazyImports: specifier => !specifier.startsWith('@babel/runtime'),
  // Reanimated is mocked, so no worklet runs on a UI thread.
  reanimated: false,
};

const TEST_OVERRIDES = [
  { presets: [['babel-preset-expo', TEST_OPTIONS]] },
  {
    include: filePath => filePath.includes('node_modules'),
    presets: [['babel-preset-expo', TEST_LIBRARY_OPTIONS]],
  },
];

module.exports = api => ({
  presets: ['babel-preset-expo'],
  plugins: api.env('development') ? [] : [PAPER_PLUGIN],
  overrides: api.env('test') ? TEST_OVERRIDES : [],
});
