const { testEnvironment } = require('jest-expo/jest-preset');

const PresetEnvironment = require(testEnvironment);

/** Forwards Node's warnings to the test's console, because the `process` of a test is a copy that gets no events. */
module.exports = class WarningEnvironment extends PresetEnvironment {
  forwardWarning = warning => this.global.console.warn(warning);

  async setup() {
    await super.setup();
    process.on('warning', this.forwardWarning);
  }

  async teardown() {
    process.off('warning', this.forwardWarning);
    await super.teardown();
    // Needs --expose-gc. Otherwise a worker's heap exceeds 1 GB, and freeing it outlasts Jest's 500 ms exit timeout.
    globalThis.gc?.();
  }
};
