// Runs the benchmark's load phases. Each line of stdin holds the options of one phase as JSON, and
// is answered by a line of stdout with its result or its `error`.
const { createInterface } = require('node:readline');
const { generateHttpLoad } = require('./load/httpLoad');
const { generateSocketLoad } = require('./load/socketLoad');

async function runPhases() {
  for await (const line of createInterface({ input: process.stdin })) {
    const options = JSON.parse(line);
    const generateLoad = options.deliveryEventName
      ? generateSocketLoad
      : generateHttpLoad;
    const result = await generateLoad(options).catch(error => ({
      error: error.message,
    }));
    process.stdout.write(`${JSON.stringify(result)}\n`);
  }
}

runPhases();
