// Loads only the Paper components that the app imports.
const PAPER_PLUGIN = 'react-native-paper/babel';

// Jest evaluates modules anew for each test file, so a library's modules load on first use.
const LAZY_LIBRARY_IMPORTS = {
  include: filePath => filePath.includes('node_modules'),
  presets: [
    [
      'babel-preset-expo',
      { lazyImports: specifier => !specifier.startsWith('@babel/runtime') },
    ],
  ],
};

module.exports = api => ({
  presets: ['babel-preset-expo'],
  plugins: api.env('development') ? [] : [PAPER_PLUGIN],
  overrides: api.env('test') ? [LAZY_LIBRARY_IMPORTS] : [],
});
