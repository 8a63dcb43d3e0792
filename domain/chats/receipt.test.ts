import fc from "fast-check";
import { EMPTY_WATERMARKS, getMessageStatus, mergeWatermarks } from "./receipt";

const OPTIONS = { seed: 1 };
const STATUS_ORDER = ["sent", "delivered", "read"];

const time = fc.integer({ min: 1, max: 50 });
const receipts = fc.array(fc.record({ deliveredAt: time, readAt: time }, { requiredKeys: [] }));
const mergeAll = (list) => list.reduce(mergeWatermarks, EMPTY_WATERMARKS);

it("never lowers a message's status, whichever receipt arrives", () => {
  fc.assert(
    fc.property(time, receipts, receipts, (sentAt, earlier, later) => {
      const getRank = (list) => STATUS_ORDER.indexOf(getMessageStatus(sentAt, mergeAll(list)));
      expect(getRank([...earlier, ...later])).toBeGreaterThanOrEqual(getRank(earlier));
    }),
    OPTIONS,
  );
});

it("gives the same result for receipts that are reordered or repeated", () => {
  fc.assert(
    fc.property(receipts, receipts, (a, b) => {
      expect(mergeAll([...b, ...a, ...b])).toEqual(mergeAll([...a, ...b]));
    }),
    OPTIONS,
  );
});

it.each([
  [10, "read"],
  [11, "delivered"],
  [20, "delivered"],
  [21, "sent"],
])("gives a message sent at %d the status %s", (sentAt, expectedStatus) => {
  expect(getMessageStatus(sentAt, { readAt: 10, deliveredAt: 20 })).toBe(expectedStatus);
});
