import nacl from "tweetnacl";
import { MAX_MEMBER_COUNT } from "@domain/chats/conversation";
import { encodeBase64 } from "@domain/encoding";
import { syncDeviceKeys } from "../../functions/src/chats/syncDeviceKeys";
import {
  createTestDirectChat,
  createTestGroup,
  listStoredMessages,
} from "../support/chatFactories";
import { renderConversation } from "../support/chatScreenSteps";
import { createTestCampus, createTestDevice, createTestId } from "../support/factories";
import { waitUntil } from "../support/waitUntil";

async function sendText(app, text) {
  await app.type("Message", text);
  await app.press("Send");
}

it("shows a second device only the messages since it was linked, and says why", async () => {
  const { maya, conversation } = await createTestDirectChat();
  const firstApp = await renderConversation(conversation, maya);
  await sendText(firstApp, "m1");
  await waitUntil(async () => expect(await listStoredMessages(conversation.id)).toHaveLength(1));
  const secondDevice = await createTestDevice(maya);
  await syncDeviceKeys(maya.userId);
  const secondApp = await renderConversation(conversation, secondDevice);

  await sendText(secondApp, "m2");

  expect(await firstApp.findByText("m2")).toBeTruthy();
  expect(firstApp.getByText("m1")).toBeTruthy();
  expect(await secondApp.findByText(/from before you signed in on this device/)).toBeTruthy();
  expect(secondApp.getByText("m2")).toBeTruthy();
  expect(secondApp.queryByText("m1")).toBeNull();
});

describe("in a group of 256 members with 2 devices each", () => {
  const DEVICE_COUNT = MAX_MEMBER_COUNT * 2;

  function createDevices(userId, count) {
    return Array.from({ length: count }, () => ({
      userId,
      deviceId: createTestId(),
      publicKey: encodeBase64(nacl.randomBytes(nacl.box.publicKeyLength)),
    }));
  }

  afterEach(() => jest.restoreAllMocks());

  it("shows the bubble before the keys are ready, and then sends to every device", async () => {
    const { maya } = await createTestCampus();
    const otherIds = Array.from({ length: MAX_MEMBER_COUNT - 1 }, createTestId);
    const group = await createTestGroup([
      maya,
      ...createDevices(maya.userId, 1),
      ...otherIds.flatMap((userId) => createDevices(userId, 2)),
    ]);
    const agreeOnKey = jest.spyOn(nacl.box, "before");
    const app = await renderConversation(group, maya);

    await sendText(app, "Hello, everyone");

    await app.findByText("Sending");
    expect(agreeOnKey.mock.calls.length).toBeLessThan(DEVICE_COUNT);
    await waitUntil(async () => {
      const [{ wrappedKeys }] = await listStoredMessages(group.id);
      expect(Object.keys(wrappedKeys)).toHaveLength(DEVICE_COUNT);
    });
  });
});
