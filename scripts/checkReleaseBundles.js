// Exports the iOS and Android bundles, and fails if one is too large or holds dev or test code.
const { execFileSync } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');
const { EXPO_CLI_PATH, OFFLINE_ENVIRONMENT } = require('./expoEnvironment');

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_MEGABYTES = 6.5;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|server)\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform, bundlePath) {
  const megabytes = statSync(bundlePath).size / 1e6;
  const { sources } = readJson(`${bundlePath}.map`);
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_SOURCE_PATTERN.test(source),
  );
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules`,
  );
  if (!sources.includes('/App.jsx'))
    throw new Error(
      `${platform} source map has no /App.jsx; its path format changed`,
    );
  if (forbiddenSources.length > 0)
    throw new Error(`${platform} bundle holds ${forbiddenSources.join(', ')}`);
  if (megabytes > MAX_BUNDLE_MEGABYTES)
    throw new Error(`${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB`);
}

execFileSync(
  process.execPath,
  [
    EXPO_CLI_PATH,
    'export',
    '--source-maps',
    'true',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  {
    env: {
      EXPO_PUBLIC_API_URL: 'https://portico.example.com',
      ...OFFLINE_ENVIRONMENT,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of ['ios', 'android']) {
  checkBundle(
    platform,
    path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle),
  );
}
