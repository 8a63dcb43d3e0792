import fc from "fast-check";
import { createSafetyNumber, listComparedKeys } from "./safetyNumber";

const MAYA = { userId: "maya", publicKey: "maya-key" };
const TOMAS = { userId: "tomas", publicKey: "tomas-key" };
const DEVICE_KEYS = { mayaPhone: MAYA, tomasPhone: TOMAS };

function computeNumber(device, partner, deviceKeys = DEVICE_KEYS, type = "direct") {
  return createSafetyNumber(...listComparedKeys({ type, deviceKeys }, device, partner.userId));
}

it("is twelve blocks of five digits for any keys", () => {
  fc.assert(
    fc.property(fc.array(fc.base64String()), (publicKeys) => {
      const blocks = createSafetyNumber(
        { userId: "maya", publicKeys },
        { userId: "tomas", publicKeys: [] },
      );
      expect(blocks.join(" ")).toMatch(/^\d{5}( \d{5}){11}$/);
    }),
    { seed: 1, numRuns: 30 },
  );
});

it("is the same on both phones, in whichever order the devices are listed", () => {
  const tablet = { userId: "tomas", publicKey: "tablet-key" };

  expect(computeNumber(MAYA, TOMAS, { ...DEVICE_KEYS, tablet })).toEqual(
    computeNumber(TOMAS, MAYA, { tablet, ...DEVICE_KEYS }),
  );
});

it("changes when the partner links a device", () => {
  const deviceKeys = { ...DEVICE_KEYS, tablet: { userId: "tomas", publicKey: "tablet-key" } };

  expect(computeNumber(MAYA, TOMAS, deviceKeys)).not.toEqual(computeNumber(MAYA, TOMAS));
});

it("differs between the phones when the server shows both the same false key", () => {
  const deviceKeys = { ...DEVICE_KEYS, mayaPhone: { userId: "maya", publicKey: "false-key" } };

  expect(computeNumber(MAYA, TOMAS, deviceKeys)).not.toEqual(
    computeNumber(TOMAS, MAYA, deviceKeys),
  );
});

it("differs between the phones when a direct conversation lists a third user's device", () => {
  const deviceKeys = { ...DEVICE_KEYS, extra: { userId: "nobody", publicKey: "extra-key" } };

  expect(computeNumber(MAYA, TOMAS, deviceKeys)).not.toEqual(
    computeNumber(TOMAS, MAYA, deviceKeys),
  );
});

it("is the same in a group as in the direct conversation", () => {
  const deviceKeys = { ...DEVICE_KEYS, priyaPhone: { userId: "priya", publicKey: "priya-key" } };

  expect(computeNumber(MAYA, TOMAS, deviceKeys, "group")).toEqual(computeNumber(MAYA, TOMAS));
});
