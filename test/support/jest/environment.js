const { TestEnvironment } = require("jest-environment-node");

const NETWORK_GLOBAL_NAMES = [
  "fetch",
  "Headers",
  "Request",
  "Response",
  "FormData",
  "Blob",
  "ReadableStream",
  "TextDecoder",
  "AbortController",
  "AbortSignal",
  "URL",
  "URLSearchParams",
];

/** The variables of this worker's backend, or of the one that the browser preview is served for. */
function selectBackendEnvironment(testPath) {
  const { PREVIEW_ENVIRONMENT = "{}", WORKER_ENVIRONMENTS = "[]", JEST_WORKER_ID } = process.env;
  return testPath.includes("/test/preview/")
    ? JSON.parse(PREVIEW_ENVIRONMENT)
    : JSON.parse(WORKER_ENVIRONMENTS)[Number(JEST_WORKER_ID) - 1];
}

/** Saves Node's network globals, which jest-expo replaces with mocks, for setupScreens.js to restore. */
module.exports = class extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    Object.assign(this.global.process.env, selectBackendEnvironment(context.testPath));
  }

  async setup() {
    await super.setup();
    this.global.nodeNetworkGlobals = Object.fromEntries(
      NETWORK_GLOBAL_NAMES.map((name) => [name, globalThis[name]]),
    );
    // tweetnacl checks `instanceof Uint8Array`, which fails for an array from outside the sandbox.
    this.global.Uint8Array = Uint8Array;
    this.global.ArrayBuffer = ArrayBuffer;
  }
};
