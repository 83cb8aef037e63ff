const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const EXPO_VERSIONS_URL = 'https://api.expo.dev/v2/versions/latest';
const PROBE_TIMEOUT_MS = 5000;

// The caller's variables take precedence.
const ONLINE_ENVIRONMENT = { EXPO_NO_TELEMETRY: '1', ...process.env };
const OFFLINE_ENVIRONMENT = { EXPO_OFFLINE: '1', ...ONLINE_ENVIRONMENT };

function isExpoReachable() {
  const signal = AbortSignal.timeout(PROBE_TIMEOUT_MS);
  return fetch(EXPO_VERSIONS_URL, { signal }).then(
    response => response.ok,
    () => false,
  );
}

/** Offline only if necessary, because the CLI then drops the login that Expo Go on an iPhone requires. */
async function selectDevEnvironment() {
  const isOnline = !process.env.EXPO_OFFLINE && (await isExpoReachable());
  return {
    // Lets `expo start` run without a terminal.
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    ...(isOnline ? ONLINE_ENVIRONMENT : OFFLINE_ENVIRONMENT),
  };
}

module.exports = { EXPO_CLI_PATH, OFFLINE_ENVIRONMENT, selectDevEnvironment };
