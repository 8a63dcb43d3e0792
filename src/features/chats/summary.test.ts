import fc from "fast-check";
import { applyMessages, applyOwnReceipt, countUnread, EMPTY_SUMMARY } from "./summary";

const NO_USERS = new Set<string>();

function createMessage(sentAt, senderId = "tomas", content: object = { kind: "text", text: "Hi" }) {
  return { id: `m${sentAt}`, conversationId: "c", senderId, sentAt, updatedAt: sentAt, content };
}

function createSummary(...batches) {
  return batches.reduce((summary, batch) => applyMessages(summary, batch, "maya"), EMPTY_SUMMARY);
}

it.each([
  [1, "another member's text", createMessage(1)],
  [
    1,
    "a missed call",
    createMessage(1, "tomas", { kind: "system", event: { type: "call", outcome: "missed" } }),
  ],
  [0, "the user's own text", createMessage(1, "maya")],
  [0, "a reaction", createMessage(1, "tomas", { kind: "reaction", targetId: "m0", emoji: "👍" })],
  [
    0,
    "a membership change",
    createMessage(1, "tomas", { kind: "system", event: { type: "memberLeft" } }),
  ],
])("counts %d unread for %s", (expectedCount, _, message) => {
  expect(countUnread(createSummary([message]), NO_USERS)).toBe(expectedCount);
});

it("does not count a blocked user's messages", () => {
  const summary = createSummary([createMessage(1, "tomas"), createMessage(2, "priya")]);

  expect(countUnread(summary, new Set(["priya"]))).toBe(1);
});

it("stops counting a message that is deleted", () => {
  const tombstone = {
    ...createMessage(1, "tomas", { kind: "deleted", deletedBy: "sender" }),
    updatedAt: 2,
  };

  expect(countUnread(createSummary([createMessage(1)], [tombstone]), NO_USERS)).toBe(0);
});

it("counts only the messages after the user's read receipt", () => {
  const summary = createSummary([createMessage(1), createMessage(2), createMessage(3)]);

  expect(countUnread(applyOwnReceipt(summary, { readAt: 2 }), NO_USERS)).toBe(1);
});

it("gives the same summary for messages that arrive out of order or twice", () => {
  const messageLists = fc
    .uniqueArray(fc.integer({ min: 1, max: 300 }), { maxLength: 150, size: "max" })
    .map((times) => times.map((time) => createMessage(time, `user${time % 5}`)));
  fc.assert(
    fc.property(messageLists, (messages) => {
      const batches = [...messages, ...messages].reverse().map((message) => [message]);
      expect(createSummary(...batches)).toEqual(createSummary(messages));
    }),
    { seed: 1, numRuns: 30 },
  );
});
