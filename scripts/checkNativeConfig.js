// Fails if the native projects would lack the scene manifest, or declare other permissions than the app uses.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { packages } = require('../package-lock.json');
const { EXPO_CLI_PATH, OFFLINE_ENVIRONMENT } = require('./expoEnvironment');

// docs/app-release.md gives the purpose of each.
const EXPECTED_USAGE_DESCRIPTIONS = [
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];
const LIBRARY_MANIFEST_PATH = 'android/src/main/AndroidManifest.xml';
const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g;

function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [EXPO_CLI_PATH, 'config', '--type', 'introspect', '--json'],
    { env: OFFLINE_ENVIRONMENT },
  );
  return JSON.parse(output)._internal.modResults;
}

/** Gradle merges these into the app's manifest, so introspection does not show them. */
function listLibraryPermissions() {
  return Object.keys(packages)
    .filter(directory => directory.startsWith('node_modules/'))
    .map(directory => path.join(directory, LIBRARY_MANIFEST_PATH))
    .filter(existsSync)
    .flatMap(manifestPath => [
      ...readFileSync(manifestPath, 'utf8').matchAll(PERMISSION_PATTERN),
    ])
    .map(([, name]) => name);
}

function listAndroidPermissions({ manifest }) {
  const names = new Set(listLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove')
      names.delete(attributes['android:name']);
    else names.add(attributes['android:name']);
  }
  return [...names].sort();
}

function listUsageDescriptions(infoPlist) {
  return Object.keys(infoPlist)
    .filter(key => key.endsWith('UsageDescription'))
    .sort();
}

const { ios, android } = introspectConfig();
assert.ok(
  ios.infoPlist.UIApplicationSceneManifest,
  'Info.plist has no UIApplicationSceneManifest',
);
assert.deepEqual(
  listUsageDescriptions(ios.infoPlist),
  EXPECTED_USAGE_DESCRIPTIONS,
);
assert.deepEqual(
  listAndroidPermissions(android.manifest),
  EXPECTED_ANDROID_PERMISSIONS,
);
