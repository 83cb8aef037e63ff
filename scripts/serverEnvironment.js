const { spawn, spawnSync } = require('node:child_process');
const path = require('node:path');

const SERVER_DIRECTORY = path.join(__dirname, '..', 'server');
const INSTALL_CHECK = "import importlib.metadata as m; m.version('portico')";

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
    stdio,
  });
}

module.exports = { spawnServerModule };
