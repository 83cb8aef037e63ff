module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Bundles only the Paper components that the app imports.
    production: { plugins: ['react-native-paper/babel'] },
  },
};
