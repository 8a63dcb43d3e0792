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
    receipts: [],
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

describe("a message's status in a group whose members changed", () => {
  const READ = { deliveredAt: NOON, readAt: NOON };
  const createEvent = (senderId, event) =>
    createMessage(event.type, senderId, { kind: "system", event });
  const JOINED = createEvent("jonas", { type: "memberJoined" });
  const ADDED = createEvent("tomas", { type: "membersAdded", userIds: ["jonas"] });
  const LEFT = createEvent("jonas", { type: "memberLeft" });
  const REMOVED = createEvent("tomas", { type: "memberRemoved", userId: "jonas" });

  function getOwnStatus(messages, readerIds) {
    const receipts = readerIds.map((userId) => ({ userId, conversationId: "c", ...READ }));
    const rows = createRows(messages, { peerWatermarks: READ, receipts });
    return rows.find(({ key }) => key === OWN_MESSAGE.id).data.status;
  }

  it.each([
    ["sent", "joined after it", [OWN_MESSAGE, JOINED]],
    ["sent", "was added after it", [OWN_MESSAGE, ADDED]],
    ["sent", "was away when it was sent", [LEFT, OWN_MESSAGE, JOINED]],
    ["read", "joined before it", [JOINED, OWN_MESSAGE]],
    ["read", "left and returned after it", [OWN_MESSAGE, LEFT, JOINED]],
    ["read", "was removed and added again after it", [OWN_MESSAGE, REMOVED, ADDED]],
  ])("is %s when the only reader %s", (expectedStatus, _, messages) => {
    expect(getOwnStatus(messages, ["maya", "jonas"])).toBe(expectedStatus);
  });

  it("is read when a recipient read it after another member joined", () => {
    expect(getOwnStatus([OWN_MESSAGE, JOINED], ["tomas"])).toBe("read");
  });
});
