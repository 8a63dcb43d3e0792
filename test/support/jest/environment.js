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

/** Saves Node's network globals, which jest-expo replaces with mocks, for setupScreens.js to restore. */
module.exports = class extends TestEnvironment {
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
