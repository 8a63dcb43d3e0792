import { render, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { loadAppConfig } from "@/config";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-secure-store", () => ({
  getItemAsync: async () => null,
  setItemAsync: async () => {},
}));
jest.mock("expo-crypto", () => ({ getRandomValues: (array) => crypto.getRandomValues(array) }));
jest.mock("@react-native-community/datetimepicker", () => ({}));
jest.mock("expo-notifications", () => ({ AndroidAudioUsage: {}, AndroidImportance: {} }));
jest.mock("react-native-background-actions", () => ({}));
jest.mock("react-native-compressor", () => ({}));
jest.mock("react-native-incall-manager", () => ({}));
jest.mock("react-native-webrtc", () => ({}));
// Jest resolves the Node build of Firebase Auth, which lacks this function.
jest.mock("firebase/auth", () => {
  const auth = jest.requireActual("firebase/auth");
  return { ...auth, getReactNativePersistence: () => auth.inMemoryPersistence };
});

beforeEach(() => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = "demo";
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = "demo-quadside";
  process.env.EXPO_PUBLIC_MEDIA_URL = "";
});

it("renders Welcome from the release entry", async () => {
  jest.requireActual("../../index");
  const [RootComponent] = registerRootComponent.mock.lastCall;

  render(<RootComponent />);

  expect(await screen.findByRole("button", { name: "Send me a code" })).toBeOnTheScreen();
});

it("names a required setting that is missing", () => {
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = "";

  expect(loadAppConfig).toThrow("EXPO_PUBLIC_FIREBASE_PROJECT_ID is required");
});

it("refuses a media address without TLS", () => {
  process.env.EXPO_PUBLIC_MEDIA_URL = "http://media.northfield.example";

  expect(loadAppConfig).toThrow("EXPO_PUBLIC_MEDIA_URL must be an https:// address");
});
