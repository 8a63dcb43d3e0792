import { EMPTY_WATERMARKS } from "@domain/chats/receipt";
import { DAY_MS } from "@domain/time";
import { createThreadRows } from "./threadRows";

const NOON = new Date(2027, 0, 11, 12).getTime();
const TEXT = { kind: "text", text: "Hi" };

function createMessage(id, senderId, content: object = TEXT, sentAt = NOON) {
  return { id, conversationId: "c", senderId, sentAt, updatedAt: sentAt, content };
}

function createReaction(senderId, emoji) {
  return createMessage(`${senderId}${emoji}`, senderId, {
    kind: "reaction",
    targetId: "m1",
    emoji,
  });
}

function createOutboxItem(id, payload, status = "pending") {
  return { id, status, reason: null, progress: null, createdAt: NOON - DAY_MS, payload };
}

function createRows(messages, overrides = {}) {
  return createThreadRows({
    userId: "maya",
    messages,
    detachedMessages: [],
    outboxItems: [],
    blockedIds: new Set(),
    peerWatermarks: EMPTY_WATERMARKS,
    unreadMarker: null,
    ...overrides,
  });
}

const OWN_MESSAGE = createMessage("m1", "maya");

it("starts each day with a separator", () => {
  const rows = createRows([
    OWN_MESSAGE,
    createMessage("m2", "maya"),
    createMessage("m3", "maya", TEXT, NOON + DAY_MS),
  ]);

  expect(rows.map(({ type }) => type)).toEqual(["day", "message", "message", "day", "message"]);
});

it("keeps only each user's latest reaction", () => {
  const reactions = [
    createReaction("tomas", "👍"),
    createReaction("priya", "🎉"),
    createReaction("jonas", "😮"),
    createReaction("tomas", "🎉"),
    createReaction("jonas", null),
  ];

  const [, row] = createRows([OWN_MESSAGE, ...reactions]);

  expect(row.data.reactions).toEqual([{ emoji: "🎉", userIds: ["tomas", "priya"] }]);
});

it("does not quote a blocked user", () => {
  const messages = [
    createMessage("m1", "tomas"),
    createMessage("m2", "priya", { ...TEXT, replyToId: "m1" }),
  ];

  const [, reply] = createRows(messages, { blockedIds: new Set(["tomas"]) });

  expect(reply.data).toMatchObject({ message: { id: "m2" }, quoted: undefined });
});

it("puts a queued message last and on the same day, although the phone's clock is behind", () => {
  const outboxItems = [createOutboxItem("m2", { action: "send", content: TEXT })];

  expect(createRows([OWN_MESSAGE], { outboxItems }).map(({ key }) => key)).toEqual([
    "day:m1",
    "m1",
    "m2",
  ]);
});

it("shows a message once while it is both stored and queued", () => {
  const outboxItems = [createOutboxItem("m1", { action: "send", content: TEXT })];

  expect(createRows([OWN_MESSAGE], { outboxItems }).slice(1)).toMatchObject([
    { data: { status: "sent" } },
  ]);
});

it("shows a message again, with a retry, when its deletion fails", () => {
  const outboxItems = [createOutboxItem("d1", { action: "delete", messageId: "m1" }, "failed")];

  const [, row] = createRows([OWN_MESSAGE], { outboxItems });

  expect(row.data).toMatchObject({ message: { content: TEXT }, failedChangeId: "d1" });
});
