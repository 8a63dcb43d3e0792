import { Timestamp } from "firebase-admin/firestore";
import { MAX_DEVICE_COUNT } from "@domain/accounts/device";
import { DAY_MS } from "@domain/time";
import { reportLastSeen } from "@/features/auth/lastSeen";
import type { Identity } from "@/services/session/identity";
import { restoreTestDevice } from "../../dev/functions/restoreTestDevice";
import { findAccount } from "../../functions/src/core/accounts";
import { firestore } from "../../functions/src/core/firebase";
import {
  authFunctions,
  createPendingTestDevice,
  createTestDevices,
  registerTestDevice,
  signInTestDevice,
} from "../support/authFactories";
import {
  createTestDirectChat,
  listStoredMessages,
  readConversation,
} from "../support/chatFactories";
import { matchRefusal, openTestSession, runCallable } from "../support/clients";
import {
  createTestCampus,
  createTestDevice,
  createTestId,
  suspendTestUser,
} from "../support/factories";

function revokeDevice(caller: Identity, { deviceId }: Identity) {
  return runCallable(authFunctions.revokeDevice, caller, { deviceId });
}

function checkAccess(device: Identity) {
  return runCallable(authFunctions.updateLastSeen, device, {});
}

async function listActiveDeviceIds({ userId }: Identity) {
  return (await findAccount(userId))?.activeDeviceIds;
}

async function readLastSeen({ deviceId }: Identity): Promise<number> {
  return (await firestore.doc(`devices/${deviceId}`).get()).get("lastSeen").toMillis();
}

describe("registerDevice", () => {
  it("gives a verified device no access before it is called", async () => {
    const { maya } = await createTestCampus();

    const device = await createPendingTestDevice(maya.email);

    await expect(checkAccess(device)).rejects.toMatchObject(matchRefusal("signedOut"));
  });

  it("adds the key to the user's conversations", async () => {
    const { maya, conversation } = await createTestDirectChat();

    const { deviceId, publicKey } = await signInTestDevice(maya.email);

    const { deviceKeys } = await readConversation(conversation.id);
    expect(deviceKeys[deviceId]).toEqual({ userId: maya.userId, publicKey });
  });

  it("tells chat partners that the security key changed", async () => {
    const { maya, conversation } = await createTestDirectChat();

    await signInTestDevice(maya.email);

    expect(await listStoredMessages(conversation.id)).toMatchObject([
      { senderId: maya.userId, event: { type: "keyChanged" } },
    ]);
  });

  it("gives the same result when the call is repeated", async () => {
    const { maya } = await createTestCampus();
    const device = await createPendingTestDevice(maya.email);
    const expectedResult = await registerTestDevice(device);

    expect(await registerTestDevice(device)).toEqual(expectedResult);
  });

  it("refuses another key for a linked device", async () => {
    const { maya, tomas } = await createTestCampus();

    const registration = registerTestDevice({ ...maya, publicKey: tomas.publicKey });

    await expect(registration).rejects.toMatchObject(matchRefusal("signInExpired"));
  });

  it("refuses a device id that verifyCode did not issue", async () => {
    const { maya } = await createTestCampus();

    const registration = registerTestDevice({ ...maya, deviceId: createTestId() });

    await expect(registration).rejects.toMatchObject(matchRefusal("signInExpired"));
  });

  it("refuses a device that was revoked", async () => {
    const { maya } = await createTestCampus();
    const device = await signInTestDevice(maya.email);
    await revokeDevice(maya, device);

    await expect(registerTestDevice(device)).rejects.toMatchObject(matchRefusal("signInExpired"));
  });

  it("refuses a sign-in that has expired", async () => {
    const { maya } = await createTestCampus();
    const device = await createPendingTestDevice(maya.email);
    await firestore
      .doc(`accounts/${maya.userId}/pendingDevices/${device.deviceId}`)
      .update({ expiresAt: Timestamp.now() });

    await expect(registerTestDevice(device)).rejects.toMatchObject(matchRefusal("signInExpired"));
  });

  it("refuses a malformed public key", async () => {
    const { maya } = await createTestCampus();

    const registration = registerTestDevice({ ...maya, publicKey: "short" });

    await expect(registration).rejects.toMatchObject(matchRefusal("invalidInput"));
  });
});

describe("the device limit", () => {
  async function createSixthDevice() {
    const campus = await createTestCampus();
    await createTestDevices(campus.maya, MAX_DEVICE_COUNT - 1);
    return { ...campus, sixthDevice: await createPendingTestDevice(campus.maya.email) };
  }

  it("answers a sixth device with the five that are linked", async () => {
    const { sixthDevice } = await createSixthDevice();

    expect(await registerTestDevice(sixthDevice)).toMatchObject({
      status: "limitReached",
      devices: Array(MAX_DEVICE_COUNT).fill({ name: "Pixel 9" }),
    });
  });

  it("links the sixth device in place of the chosen one", async () => {
    const { maya, sixthDevice } = await createSixthDevice();

    await registerTestDevice(sixthDevice, maya.deviceId);

    const activeDeviceIds = await listActiveDeviceIds(maya);
    expect(activeDeviceIds).toContain(sixthDevice.deviceId);
    expect(activeDeviceIds).not.toContain(maya.deviceId);
  });

  it("does not replace another user's device", async () => {
    const { tomas, sixthDevice } = await createSixthDevice();

    const result = await registerTestDevice(sixthDevice, tomas.deviceId);

    expect(result.status).toBe("limitReached");
  });

  it("holds when two devices take the last slot in parallel", async () => {
    const { maya } = await createTestCampus();
    await createTestDevices(maya, MAX_DEVICE_COUNT - 2);
    const devices = [
      await createPendingTestDevice(maya.email),
      await createPendingTestDevice(maya.email),
    ];

    const results = await Promise.all(devices.map((device) => registerTestDevice(device)));

    expect(results.map((result) => result.status).sort()).toEqual(["limitReached", "linked"]);
  });
});

describe("revokeDevice", () => {
  it("ends the device's access to the Functions", async () => {
    const { maya } = await createTestCampus();
    const tablet = await createTestDevice(maya);

    await revokeDevice(maya, tablet);

    await expect(checkAccess(tablet)).rejects.toMatchObject(matchRefusal("signedOut"));
  });

  it("removes the key from the user's conversations", async () => {
    const { maya, tomas, conversation } = await createTestDirectChat();

    await revokeDevice(maya, maya);

    const { deviceKeys } = await readConversation(conversation.id);
    expect(Object.keys(deviceKeys)).toEqual([tomas.deviceId]);
  });

  it("refuses another user's device", async () => {
    const { maya, tomas } = await createTestCampus();

    await expect(revokeDevice(maya, tomas)).rejects.toMatchObject(matchRefusal("notFound"));
  });

  it("lets a suspended user sign out", async () => {
    const { maya } = await createTestCampus();
    await suspendTestUser(maya);

    await revokeDevice(maya, maya);

    expect(await listActiveDeviceIds(maya)).toEqual([]);
  });
});

describe("reportLastSeen", () => {
  it("updates the device that has not reported for a day", async () => {
    const { maya } = await createTestCampus();

    await reportLastSeen(await openTestSession(maya), maya.linkedAt + DAY_MS);

    expect(await readLastSeen(maya)).toBeGreaterThan(maya.linkedAt);
  });

  it("does not report again within the interval", async () => {
    const { maya } = await createTestCampus();
    const session = await openTestSession(maya);
    await reportLastSeen(session, maya.linkedAt + DAY_MS);
    const expectedLastSeen = await readLastSeen(maya);

    await reportLastSeen(session, maya.linkedAt + DAY_MS + 1);

    expect(await readLastSeen(maya)).toBe(expectedLastSeen);
  });
});

it("restores a test login's device after a sign-out", async () => {
  const { maya, conversation } = await createTestDirectChat();
  await revokeDevice(maya, maya);

  await runCallable(restoreTestDevice, null, { userId: maya.userId, deviceId: maya.deviceId });

  expect(await listActiveDeviceIds(maya)).toEqual([maya.deviceId]);
  expect((await readConversation(conversation.id)).deviceKeys).toEqual(conversation.deviceKeys);
});
