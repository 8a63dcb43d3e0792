import { FieldValue, type Transaction } from "firebase-admin/firestore";
import { deviceSchema } from "@domain/accounts/device";
import {
  conversationSchema,
  MAX_MEMBER_COUNT,
  type Conversation,
  type DeviceKeys,
} from "@domain/chats/conversation";
import { parseDocument, parseOptionalDocument } from "@domain/documents";
import { splitIntoChunks } from "@domain/splitIntoChunks";
import { firestore, MAX_IN_FILTER_LENGTH } from "../core/firebase";
import { createRefusal } from "../core/refusal";

export function getConversationReference(conversationId: string) {
  return firestore.doc(`conversations/${conversationId}`);
}

export async function findConversation(
  transaction: Transaction,
  conversationId: string,
): Promise<Conversation | null> {
  const snapshot = await transaction.get(getConversationReference(conversationId));
  return parseOptionalDocument(conversationSchema, snapshot);
}

export async function listConversationIds(userId: string): Promise<string[]> {
  const conversations = firestore.collection("conversations");
  const snapshot = await conversations.where("memberIds", "array-contains", userId).select().get();
  return snapshot.docs.map((document) => document.id);
}

export async function readDeviceKeys(
  transaction: Transaction,
  userIds: string[],
): Promise<DeviceKeys> {
  const activeDevices = firestore.collection("devices").where("revoked", "==", false);
  const deviceKeys: DeviceKeys = {};
  for (const chunk of splitIntoChunks(userIds, MAX_IN_FILTER_LENGTH)) {
    const snapshot = await transaction.get(activeDevices.where("userId", "in", chunk));
    for (const document of snapshot.docs) {
      const { id, userId, publicKey } = parseDocument(deviceSchema, document);
      deviceKeys[id] = { userId, publicKey };
    }
  }
  return deviceKeys;
}

export function omitDeviceKeys(deviceKeys: DeviceKeys, userIds: string[]): DeviceKeys {
  return Object.fromEntries(
    Object.entries(deviceKeys).filter(([, device]) => !userIds.includes(device.userId)),
  );
}

function assertMemberCount(memberIds: string[]): void {
  if (memberIds.length > MAX_MEMBER_COUNT) {
    const message = `memberIds allows ${MAX_MEMBER_COUNT} users, received ${memberIds.length}`;
    throw createRefusal("conversationFull", message);
  }
}

type NewConversation = Pick<Conversation, "id" | "universityId" | "type" | "memberIds"> &
  Partial<Pick<Conversation, "title" | "adminIds" | "planId">>;

/** Reads the members' devices and then writes, so call it before the transaction's other writes. */
export async function createConversation(
  transaction: Transaction,
  { id, title = null, adminIds = [], planId = null, ...requiredFields }: NewConversation,
): Promise<Conversation> {
  assertMemberCount(requiredFields.memberIds);
  const deviceKeys = await readDeviceKeys(transaction, requiredFields.memberIds);
  const fields = { ...requiredFields, title, adminIds, planId, deviceKeys, isLocked: false };
  transaction.create(getConversationReference(id), {
    ...fields,
    createdAt: FieldValue.serverTimestamp(),
  });
  return { ...fields, id, createdAt: Date.now() };
}

/**
 * Adds and removes members with their device keys, and returns the result. A group that loses its
 * last admin gets its longest-standing member as one. Reads and then writes, like `createConversation`.
 */
export async function changeMembers(
  transaction: Transaction,
  conversation: Conversation,
  { addedIds = [], removedIds = [] }: { addedIds?: string[]; removedIds?: string[] },
): Promise<Conversation> {
  const remainingIds = conversation.memberIds.filter((userId) => !removedIds.includes(userId));
  const memberIds = [...new Set([...remainingIds, ...addedIds])];
  assertMemberCount(memberIds);

  const remainingAdminIds = conversation.adminIds.filter((userId) => memberIds.includes(userId));
  const needsAdmin = conversation.type === "group" && remainingAdminIds.length === 0;
  const changes = {
    memberIds,
    adminIds: needsAdmin ? memberIds.slice(0, 1) : remainingAdminIds,
    deviceKeys: {
      ...omitDeviceKeys(conversation.deviceKeys, removedIds),
      ...(await readDeviceKeys(transaction, addedIds)),
    },
  };
  transaction.update(getConversationReference(conversation.id), changes);
  return { ...conversation, ...changes };
}
