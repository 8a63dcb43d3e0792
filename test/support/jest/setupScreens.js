/* global jest, beforeEach */
require("react-native-gesture-handler/jestSetup");
const { configure } = require("@testing-library/react-native");
const { AppState } = require("react-native");

for (const [name, value] of Object.entries(globalThis.nodeNetworkGlobals)) {
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

configure({ asyncUtilTimeout: 100_000 });

beforeEach(() => {
  AppState.currentState = "active";
});

// These follow from the test renderer: listeners update screens outside act(), there are no native
// views, and a test may render two apps.
const EXPECTED_LOG_PATTERN = /act\(|scrollable node handle|linking in multiple places/;
for (const level of ["warn", "error"]) {
  const log = console[level];
  console[level] = (message, ...details) => {
    if (!EXPECTED_LOG_PATTERN.test(String(message))) log(message, ...details);
  };
}

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `quadside://${path.slice(1)}`,
  getLinkingURL: jest.fn(() => null),
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));
// FlashList renders only what fits, and there is no layout here. This gives it a tall viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 60 }),
}));
jest.mock("expo-audio", () => require("../../fakes/expoAudio"));
jest.mock("expo-video", () => require("../../fakes/expoVideo"));
