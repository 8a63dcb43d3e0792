import { FieldValue, Timestamp, type Transaction } from "firebase-admin/firestore";
import type { z } from "zod";
import { accountSchema, type Account } from "@domain/accounts/account";
import { deviceSchema, MAX_DEVICE_COUNT } from "@domain/accounts/device";
import {
  registerDeviceContract,
  revokeDeviceContract,
  updateLastSeenContract,
} from "@domain/auth/callables";
import { parseDocument, parseOptionalDocument } from "@domain/documents";
import { MINUTE_MS } from "@domain/time";
import { syncDeviceKeys } from "../chats/syncDeviceKeys";
import { createAccountCallable, createPublicCallable, getTokenDevice } from "../core/callables";
import { firestore } from "../core/firebase";
import { enforceRateLimit, type RateLimit } from "../core/rateLimit";
import { createRefusal } from "../core/refusal";

/** The time to choose which device to sign out, without a new code. */
const PENDING_DEVICE_LIFETIME_MS = 30 * MINUTE_MS;
const DEVICE_RATE_LIMIT: RateLimit = { maxCount: 20, windowMs: MINUTE_MS };

type Registration = z.output<typeof registerDeviceContract.input> & {
  userId: string;
  deviceId: string;
};
type RegistrationResult = z.output<typeof registerDeviceContract.output>;

function getPendingDevices(userId: string) {
  return firestore.collection(`accounts/${userId}/pendingDevices`);
}

/** Returns a device id that `registerDevice` accepts once. */
export async function createPendingDevice(userId: string, now: number): Promise<string> {
  const expiresAt = Timestamp.fromMillis(now + PENDING_DEVICE_LIFETIME_MS);
  return (await getPendingDevices(userId).add({ expiresAt })).id;
}

/** The caller also removes `deviceId` from the account's `activeDeviceIds`. */
export function markDeviceRevoked(transaction: Transaction, deviceId: string): void {
  transaction.update(firestore.doc(`devices/${deviceId}`), { revoked: true });
}

async function readActiveDevices(transaction: Transaction, { activeDeviceIds }: Account) {
  const snapshots = await Promise.all(
    activeDeviceIds.map((deviceId) => transaction.get(firestore.doc(`devices/${deviceId}`))),
  );
  return snapshots.map((snapshot) => parseDocument(deviceSchema, snapshot));
}

async function linkDevice(
  transaction: Transaction,
  { userId, deviceId, publicKey, name, replacedDeviceId }: Registration,
  now: number,
): Promise<RegistrationResult> {
  const accountReference = firestore.doc(`accounts/${userId}`);
  const account = parseOptionalDocument(accountSchema, await transaction.get(accountReference));
  if (!account || account.status === "deleted") {
    throw createRefusal("signInExpired", `userId ${userId} has no account`);
  }
  const devices = await readActiveDevices(transaction, account);
  const linkedDevice = devices.find((device) => device.id === deviceId);
  if (linkedDevice?.publicKey === publicKey) {
    return { status: "linked", linkedAt: linkedDevice.linkedAt };
  }

  const pendingDevice = await transaction.get(getPendingDevices(userId).doc(deviceId));
  if (!pendingDevice.exists || pendingDevice.get("expiresAt").toMillis() <= now) {
    throw createRefusal("signInExpired", `deviceId ${deviceId} is not pending`);
  }
  const keptIds = account.activeDeviceIds.filter((id) => id !== replacedDeviceId);
  if (keptIds.length >= MAX_DEVICE_COUNT) return { status: "limitReached", devices };

  const replacedDevice = devices.find((device) => device.id === replacedDeviceId);
  if (replacedDevice) markDeviceRevoked(transaction, replacedDevice.id);
  const linkedAt = Timestamp.fromMillis(now);
  transaction
    .create(firestore.doc(`devices/${deviceId}`), {
      userId,
      publicKey,
      name,
      linkedAt,
      lastSeen: linkedAt,
      revoked: false,
    })
    .update(accountReference, { activeDeviceIds: [...keptIds, deviceId] })
    .delete(pendingDevice.ref);
  return { status: "linked", linkedAt: now };
}

export const registerDevice = createPublicCallable(
  registerDeviceContract,
  async (input, { request, now }) => {
    const { userId, deviceId } = getTokenDevice(request);
    await enforceRateLimit(registerDeviceContract.name, userId, DEVICE_RATE_LIMIT, now);
    const result = await firestore.runTransaction((transaction) =>
      linkDevice(transaction, { ...input, userId, deviceId }, now),
    );
    if (result.status === "linked") await syncDeviceKeys(userId);
    return result;
  },
);

export const revokeDevice = createAccountCallable(
  revokeDeviceContract,
  async ({ deviceId }, { account }) => {
    await firestore.runTransaction(async (transaction) => {
      const device = await transaction.get(firestore.doc(`devices/${deviceId}`));
      if (device.get("userId") !== account.id) {
        throw createRefusal("notFound", `deviceId ${deviceId} was not found`);
      }
      markDeviceRevoked(transaction, deviceId);
      transaction.update(firestore.doc(`accounts/${account.id}`), {
        activeDeviceIds: FieldValue.arrayRemove(deviceId),
      });
    });
    await syncDeviceKeys(account.id);
    return null;
  },
  { allowsSuspended: true, rateLimit: DEVICE_RATE_LIMIT },
);

export const updateLastSeen = createAccountCallable(
  updateLastSeenContract,
  async (_input, { deviceId, now }) => {
    await firestore.doc(`devices/${deviceId}`).update({ lastSeen: Timestamp.fromMillis(now) });
    return null;
  },
  { allowsSuspended: true, rateLimit: DEVICE_RATE_LIMIT },
);
