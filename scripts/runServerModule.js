// Usage: node scripts/runServerModule.js <Python module> [arguments]
const { spawnServerModule } = require('./serverEnvironment');

const [moduleName, ...moduleArguments] = process.argv.slice(2);

spawnServerModule(moduleName, moduleArguments).on('exit', exitCode =>
  process.exit(exitCode ?? 1),
);
