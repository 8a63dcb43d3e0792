import * as Notifications from "expo-notifications";
import { expoPush } from "./expoPush";

jest.mock("expo-notifications", () => ({
  AndroidAudioUsage: {},
  AndroidImportance: {},
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getDevicePushTokenAsync: async () => ({ type: "ios", data: "apns-token" }),
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const target = { type: "message", targetId: "maya_tomas" };
const createNotification = (data) => ({ request: { content: { title: "Tomás", body: "", data } } });

beforeEach(jest.clearAllMocks);

it("resolves to the device's own token", async () => {
  expect(await expoPush.register()).toEqual({ platform: "ios", token: "apns-token" });
});

it("resolves to null without asking when it may not prompt", async () => {
  expect(await expoPush.register({ shouldPrompt: false })).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it("gives the calls channel the ringtone", async () => {
  await expoPush.register();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    "calls",
    expect.objectContaining({ name: "Calls", sound: "ringtone.wav" }),
  );
});

it("passes on the tap that launched the app, and clears it", () => {
  const notification = createNotification(target);
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });
  const handler = jest.fn();
  expoPush.onMessage(handler);
  expect(handler).toHaveBeenCalledWith(expect.objectContaining({ target, isTapped: true }));
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it("ignores a notification with an unknown target", () => {
  const handler = jest.fn();
  expoPush.onMessage(handler);
  const [[listener]] = Notifications.addNotificationReceivedListener.mock.calls;
  listener(createNotification({ type: "other" }));
  expect(handler).not.toHaveBeenCalled();
});
