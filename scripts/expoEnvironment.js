// Lets the Expo CLI run without a network or a terminal. The caller's variables take precedence.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
  ...process.env,
};

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

module.exports = { EXPO_CLI_PATH, EXPO_ENVIRONMENT };
