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
  if (testPath.includes("/test/preview/"))
    return JSON.parse(process.env.PREVIEW_ENVIRONMENT ?? "{}");
  const environments = JSON.parse(process.env.WORKER_ENVIRONMENTS ?? "[]");
  return environments[Number(process.env.JEST_WORKER_ID) - 1];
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
