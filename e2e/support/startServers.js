// Seeds the dev server while the preview is exported. The preview is served last, so Playwright waits for both.
const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { availableParallelism } = require('node:os');
const {
  EXPO_CLI_PATH,
  OFFLINE_ENVIRONMENT,
} = require('../../scripts/expoEnvironment');
const {
  spawnServerModule,
  waitUntilHealthy,
} = require('../../scripts/serverEnvironment');
const { API_PORT, PREVIEW_PORT, START_TIME } = require('./environment');

/** Playwright then reports the exit code, and stops the other processes. */
function exitOnFailure(childProcess) {
  return childProcess.on('exit', exitCode => {
    if (exitCode !== 0) process.exit(exitCode ?? 1);
  });
}

function spawnExpo(...expoArguments) {
  return exitOnFailure(
    spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
      env: OFFLINE_ENVIRONMENT,
      stdio: 'inherit',
    }),
  );
}

async function main() {
  exitOnFailure(
    spawnServerModule('dev', [
      '--host=127.0.0.1',
      `--port=${API_PORT}`,
      `--database-name=portico_e2e_${API_PORT}`,
      '--reset',
      `--start-time=${START_TIME}`,
    ]),
  );
  const workerOption = `--max-workers=${availableParallelism()}`;
  await once(
    spawnExpo('export', workerOption, '--platform', 'web', 'dev'),
    'exit',
  );
  await waitUntilHealthy(API_PORT);
  spawnExpo('serve', 'dev/dist', '--port', PREVIEW_PORT);
}

main();
