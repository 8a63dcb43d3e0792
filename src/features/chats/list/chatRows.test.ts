import { applyMessages, EMPTY_SUMMARY } from "../summary";
import { createChatRows } from "./chatRows";

function createConversation(id, type = "direct") {
  return { id, type, memberIds: ["maya", id], createdAt: 10 };
}

function createSummary(...messages: [senderId: string, sentAt: number][]) {
  const chatMessages = messages.map(([senderId, sentAt]) => ({
    id: `m${sentAt}`,
    senderId,
    sentAt,
    updatedAt: sentAt,
    content: { kind: "text", text: "Hi" },
  }));
  return applyMessages(EMPTY_SUMMARY, chatMessages, "maya");
}

const SOURCES = {
  userId: "maya",
  linkedAt: 0,
  summaries: { tomas: createSummary(["tomas", 20]), priya: createSummary(["priya", 30]) },
  settings: {},
  drafts: {},
  outboxItems: [],
  blockedIds: new Set(),
};

function listIds(overrides) {
  const conversations = ["tomas", "priya", "jonas"].map((id) => createConversation(id));
  return createChatRows(conversations, { ...SOURCES, ...overrides }).map(
    (row) => row.conversation.id,
  );
}

it("lists the chats that have messages, latest first", () => {
  expect(listIds({})).toEqual(["priya", "tomas"]);
});

it("puts a pinned chat first", () => {
  expect(listIds({ settings: { tomas: { isPinned: true, isMuted: false } } })).toEqual([
    "tomas",
    "priya",
  ]);
});

it("lists an empty chat that has a draft", () => {
  expect(listIds({ drafts: { jonas: "Hello" } })).toContain("jonas");
});

it("lists an empty chat from before this device was linked", () => {
  expect(listIds({ linkedAt: 15 })).toContain("jonas");
});

it("leaves out the chat with a blocked user", () => {
  expect(listIds({ blockedIds: new Set(["priya"]) })).toEqual(["tomas"]);
});

it("previews the message before a blocked member's in a group", () => {
  const summaries = { flat: createSummary(["tomas", 20], ["priya", 30], ["priya", 40]) };
  const sources = { ...SOURCES, summaries, blockedIds: new Set(["priya"]) };

  const [row] = createChatRows([createConversation("flat", "group")], sources);

  expect(row.preview.senderId).toBe("tomas");
});
