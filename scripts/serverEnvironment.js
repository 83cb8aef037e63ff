const { spawn, spawnSync } = require('node:child_process');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const INSTALL_CHECK = "import importlib.metadata as m; m.version('portico')";
const HEALTH_POLL_INTERVAL_MS = 250;

/** Returns the interpreter of the server's virtual environment, or exits with the install command. */
function findPython() {
  const { stdout } = spawnSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  const python = stdout?.trim();
  if (!python || spawnSync(python, ['-c', INSTALL_CHECK]).status !== 0) {
    console.error(
      "The server's packages are missing. With Poetry 2 installed, run: poetry -C server install",
    );
    process.exit(1);
  }
  return python;
}

/** Runs `python -m <moduleName>` in the server's directory and environment. */
function spawnServerModule(moduleName, moduleArguments, stdio = 'inherit') {
  return spawn(findPython(), ['-m', moduleName, ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    // Container images often set it, and each process of the tests would then compile every module again.
    env: { ...process.env, PYTHONDONTWRITEBYTECODE: '' },
    stdio,
  });
}

function isHealthy(port) {
  return fetch(`http://127.0.0.1:${port}/health`).then(
    response => response.ok,
    () => false,
  );
}

async function waitUntilHealthy(port) {
  while (!(await isHealthy(port))) await sleep(HEALTH_POLL_INTERVAL_MS);
}

module.exports = { spawnServerModule, waitUntilHealthy };
