// `npm run dev`: starts the dev server, then gives the terminal to Metro. Arguments go to the server.
const { spawn } = require('node:child_process');
const { networkInterfaces } = require('node:os');
const {
  EXPO_CLI_PATH,
  selectDevEnvironment,
} = require('../scripts/expoEnvironment');
const {
  spawnServerModule,
  waitUntilHealthy,
} = require('../scripts/serverEnvironment');
const demoLogins = require('./demoLogins.json');
const testCards = require('./testCards.json');

const METRO_PORT = Number(process.env.DEV_PORT ?? 8081);
const API_PORT = METRO_PORT + 1;

const childProcesses = [];

function stopProcesses(exitCode) {
  childProcesses.forEach(childProcess => childProcess.kill());
  process.exit(exitCode);
}

function superviseProcess(childProcess) {
  childProcesses.push(childProcess);
  childProcess.on('exit', exitCode => stopProcesses(exitCode ?? 0));
}

/** Links in e-mails must open on a phone too. */
function findLanHost() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanInterface?.address ?? 'localhost';
}

function printInstructions() {
  const logins = demoLogins.map(
    ({ email, description }) => `  ${email.padEnd(28)}${description}`,
  );
  console.log(`
Preview  http://localhost:${METRO_PORT}
API      http://localhost:${API_PORT}

Demo logins (tap "Continue with Google", or ask for a code, which prints here):
${logins.join('\n')}

Test cards (any expiry and security code):
  ${testCards.approved}         Approved
  ${testCards.declined}         Declined
  ${testCards.slow}         Approved after 40 s
  ${testCards.challenge}         The bank asks for confirmation (3-D Secure)
  ${testCards.stalled}         Stays pending
`);
}

async function main() {
  process.on('SIGINT', () => stopProcesses(0));
  process.on('SIGTERM', () => stopProcesses(0));

  const serverArguments = [
    '--port',
    API_PORT,
    '--public-host',
    findLanHost(),
    ...process.argv.slice(2),
  ];
  superviseProcess(
    spawnServerModule('dev', serverArguments, ['ignore', 'inherit', 'inherit']),
  );
  const expoEnvironment = await selectDevEnvironment();
  await waitUntilHealthy(API_PORT);

  printInstructions();
  if (expoEnvironment.EXPO_OFFLINE === '1')
    console.log(
      'Expo is offline, so Expo Go on an iPhone cannot open the app.\n',
    );
  const metroArguments = [
    EXPO_CLI_PATH,
    'start',
    __dirname,
    '--go',
    '--port',
    METRO_PORT,
  ];
  superviseProcess(
    spawn(process.execPath, metroArguments, {
      env: expoEnvironment,
      stdio: 'inherit',
    }),
  );
}

main();
