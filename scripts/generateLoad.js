// Runs one load phase of the benchmark: options on stdin, results on stdout, both as JSON.
const { json } = require('node:stream/consumers');
const { generateHttpLoad } = require('./load/httpLoad');
const { generateSocketLoad } = require('./load/socketLoad');

json(process.stdin)
  .then(options =>
    options.deliveryEventName
      ? generateSocketLoad(options)
      : generateHttpLoad(options),
  )
  .then(result => process.stdout.write(JSON.stringify(result)));
