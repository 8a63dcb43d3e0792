import { parseDocument } from "@domain/documents";
import { pushTokenSchema, type PushToken } from "@domain/notifications/push";
import { idSchema } from "@domain/schemas";
import type { z } from "zod";
import { splitIntoChunks } from "@domain/splitIntoChunks";
import { deleteMatchingDocuments } from "../core/deleteMatchingDocuments";
import { firestore, MAX_IN_FILTER_LENGTH } from "../core/firebase";

/** `pushTokens/{deviceId}`: no client reads or writes it. */
const deviceTokenSchema = pushTokenSchema.extend({ id: idSchema, userId: idSchema });
export type DeviceToken = z.infer<typeof deviceTokenSchema>;

const pushTokens = firestore.collection("pushTokens");

export function deletePushTokens(field: "token" | "userId", value: string): Promise<void> {
  return deleteMatchingDocuments(pushTokens.where(field, "==", value));
}

export async function deleteDevicePushToken(deviceId: string): Promise<void> {
  await pushTokens.doc(deviceId).delete();
}

/** A phone keeps its token across sign-ins, so the token is taken from any earlier device. */
export async function savePushToken(userId: string, deviceId: string, pushToken: PushToken) {
  const holders = await pushTokens.where("token", "==", pushToken.token).get();
  const earlierHolders = holders.docs.filter((holder) => holder.id !== deviceId);
  await Promise.all(earlierHolders.map((holder) => holder.ref.delete()));
  const isSaved = earlierHolders.length < holders.size;
  if (!isSaved) await pushTokens.doc(deviceId).set({ userId, ...pushToken });
}

export async function listDeviceTokens(userIds: string[]): Promise<DeviceToken[]> {
  const results = await Promise.all(
    splitIntoChunks(userIds, MAX_IN_FILTER_LENGTH).map((chunk) =>
      pushTokens.where("userId", "in", chunk).get(),
    ),
  );
  return results.flatMap(({ docs }) =>
    docs.map((token) => parseDocument(deviceTokenSchema, token)),
  );
}
