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

// The emulators' listeners update screens at times that no test can wrap in act().
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes("act(")) logError(message, ...details);
};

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
