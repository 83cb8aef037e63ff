// Fails a test that calls console.error or console.warn. A test that expects a call mocks the method.
import { format } from 'node:util';

const warnings = [];

// Throwing here would not fail the test if the caller catches the error.
for (const method of ['error', 'warn']) {
  console[method] = (...args) => {
    warnings.push(new Error(`console.${method}: ${format(...args)}`));
  };
}

function throwFirstWarning() {
  const [warning] = warnings.splice(0);
  if (warning) throw warning;
}

afterEach(throwFirstWarning);

afterAll(throwFirstWarning);
