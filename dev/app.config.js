// The icons and plugins apply to native builds only, and their paths are relative to the release root.
const { android, icon, plugins, ...sharedConfig } = require('../app.config');

module.exports = {
  ...sharedConfig,
  platforms: [...sharedConfig.platforms, 'web'],
};
