import { disableNetwork } from "firebase/firestore";
import { startChats } from "@/features/chats/chatEngine";
import { getMessageSync } from "@/features/chats/receiving/messageSync";
import { getOutbox, sendMessage } from "@/features/chats/sending/outbox";
import { getThread } from "@/features/chats/threads";
import type { Identity } from "@/services/session/identity";
import {
  createDeviceDisk,
  openHeadlessSession,
  type DeviceDisk,
} from "../../dev/headless/headlessServices";
import { addCleanup } from "./cleanup";
import { createTestServices } from "./clients";
import { createNetworkProxy } from "./networkProxy";
import { waitUntil } from "./waitUntil";

interface ChatClientOptions {
  /** Pass an earlier client's `disk` to restart it. */
  disk?: DeviceDisk;
  isOnline?: boolean;
}

export type ChatClient = Awaited<ReturnType<typeof startChatClient>>;

/** The app's chat engine on one device, without screens, behind a link that a test can break. */
export async function startChatClient(
  user: Identity,
  { disk = createDeviceDisk(), isOnline = true }: ChatClientOptions = {},
) {
  const proxy = await createNetworkProxy();
  const services = createTestServices(disk, proxy.address);
  let stopping: Promise<void> | undefined;

  function setOnline(isNowOnline: boolean): void {
    proxy.setMode(isNowOnline ? "up" : "down");
    services.connectivity.setOnline(isNowOnline);
  }

  /** Ends the run like an exit of the app: whatever is in flight is abandoned. */
  function stopClient(): Promise<void> {
    proxy.setMode("down");
    stopping ??= session.close().then(() => disableNetwork(session.firestore));
    return stopping;
  }

  setOnline(isOnline);
  const session = await openHeadlessSession(user, services);
  addCleanup(stopClient);
  startChats(session);

  const listMessages = (conversationId: string) =>
    getThread(session, conversationId).store.getState().messages;

  return {
    session,
    disk,
    proxy,
    setOnline,
    stopClient,
    listMessages,
    /** Each message's text, or its kind when it has none. */
    listTexts: (conversationId: string) =>
      listMessages(conversationId).map(({ content }) =>
        content.kind === "text" ? content.text : content.kind,
      ),
    listQueued: () => getOutbox(session).store.getState().items,
    sendText: (conversationId: string, text: string) =>
      sendMessage(session, conversationId, { kind: "text", text }),
    waitUntilCaughtUp: () =>
      waitUntil(() => {
        const { isCaughtUp } = getMessageSync(session).statusStore.getState();
        if (!isCaughtUp) throw new Error(`deviceId ${user.deviceId} has not caught up`);
      }),
  };
}
