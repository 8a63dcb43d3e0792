import { disableNetwork, enableNetwork } from "firebase/firestore";
import { startChatClient } from "../support/chatClient";
import { createTestDirectChat, createTestMessage } from "../support/chatFactories";
import { waitUntil } from "../support/waitUntil";

jest.mock("firebase/firestore", () => {
  const firestore = jest.requireActual("firebase/firestore");
  return {
    ...firestore,
    disableNetwork: jest.fn(firestore.disableNetwork),
    enableNetwork: jest.fn(firestore.enableNetwork),
  };
});

async function startMayaClient() {
  const chat = await createTestDirectChat();
  const client = await startChatClient(chat.maya);
  await client.waitUntilCaughtUp();
  jest.clearAllMocks();
  return { ...chat, client, resumeApp: client.session.services.connectivity.resumeApp };
}

describe("a return from a long time in the background", () => {
  it("restarts Firestore's streams, which resets their back-off", async () => {
    const { resumeApp } = await startMayaClient();

    resumeApp();

    const [disableOrder] = disableNetwork.mock.invocationCallOrder;
    const [enableOrder] = enableNetwork.mock.invocationCallOrder;
    expect(enableOrder).toBeGreaterThan(disableOrder);
  });

  it("leaves Firestore disconnected while the phone is offline", async () => {
    const { client, resumeApp } = await startMayaClient();
    client.setOnline(false);

    resumeApp();

    expect(enableNetwork).not.toHaveBeenCalled();
  });

  it("exchanges the messages that were written while the connection was cut", async () => {
    const { client, resumeApp, conversation, tomas } = await startMayaClient();
    client.proxy.setMode("down");
    await createTestMessage(conversation, tomas, "Where are you?");
    await client.sendText(conversation.id, "On the bus");
    client.proxy.setMode("up");

    resumeApp();

    await waitUntil(() =>
      expect(client.listTexts(conversation.id)).toEqual(["Where are you?", "On the bus"]),
    );
  });
});
