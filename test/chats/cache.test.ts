import { getConversationList } from "@/features/chats/conversations";
import { receiveMessages } from "@/features/chats/receiving/receiveMessages";
import { getSummary } from "@/features/chats/summaries";
import { getThread } from "@/features/chats/threads";
import { startChatClient } from "../support/chatClient";
import { createTestDirectChat } from "../support/chatFactories";
import { waitUntil } from "../support/waitUntil";

const CONVERSATION_COUNT = 50;
const MESSAGES_PER_CONVERSATION = 200;

function createMessages(conversationId) {
  return Array.from({ length: MESSAGES_PER_CONVERSATION }, (_, index) => ({
    id: `m${index}`,
    conversationId,
    senderId: "tomas",
    sentAt: index + 1,
    updatedAt: index + 1,
    content: { kind: "text", text: "a".repeat(700) },
  }));
}

/** The test storage refuses values over 2 MB and totals over 6 MB. These messages take 8 MB. */
async function restartAfterTenThousandMessages() {
  const { maya, conversation } = await createTestDirectChat();
  const client = await startChatClient(maya);
  await waitUntil(() =>
    expect(getConversationList(client.session).findById(conversation.id)).toBeDefined(),
  );
  client.setOnline(false);
  await client.sendText(conversation.id, "Queued");
  for (let index = 0; index < CONVERSATION_COUNT; index += 1) {
    await receiveMessages(client.session, createMessages(`chat${index}`));
  }
  await client.stopClient();
  return {
    conversation,
    client: await startChatClient(maya, { disk: client.disk, isOnline: false }),
  };
}

describe("after 10,000 messages", () => {
  it("the write queue is intact", async () => {
    const { client } = await restartAfterTenThousandMessages();

    expect(client.listQueued()).toMatchObject([{ payload: { content: { text: "Queued" } } }]);
  });

  it("the oldest chat's messages are evicted and the newest chat's are not", async () => {
    const { client } = await restartAfterTenThousandMessages();
    const ids = ["chat0", `chat${CONVERSATION_COUNT - 1}`];

    await Promise.all(ids.map((id) => getThread(client.session, id).loaded));

    expect(ids.map((id) => client.listMessages(id).length)).toEqual([0, MESSAGES_PER_CONVERSATION]);
  });

  it("the chat list still has its conversations and previews", async () => {
    const { client, conversation } = await restartAfterTenThousandMessages();

    await waitUntil(() =>
      expect(getConversationList(client.session).findById(conversation.id)).toBeDefined(),
    );
    await waitUntil(() => expect(getSummary(client.session, "chat0").previews).toHaveLength(1));
  });
});
