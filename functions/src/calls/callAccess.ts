import { randomUUID } from "node:crypto";
import type { Call, Participant } from "@domain/calls/call";
import { addParticipant } from "@domain/calls/transitions";
import { conversationSchema, type Conversation } from "@domain/chats/conversation";
import { parseOptionalDocument } from "@domain/documents";
import { Failure } from "@domain/failure";
import { getConversationReference } from "../chats/conversations";
import type { CallerContext } from "../core/callables";
import { createRefusal } from "../core/refusal";
import { listBlockedEitherWay } from "../core/relationships";

/** A user's standing in a conversation where they may call. */
export interface CallAccess {
  conversation: Conversation;
  blockedIds: Set<string>;
}

/** Resolves to null unless `userId` is a member of the conversation and it is not locked. */
export async function findCallAccess(
  userId: string,
  conversationId: string,
): Promise<CallAccess | null> {
  const [snapshot, blockedIds] = await Promise.all([
    getConversationReference(conversationId).get(),
    listBlockedEitherWay(userId),
  ]);
  const conversation = parseOptionalDocument(conversationSchema, snapshot);
  if (!conversation?.memberIds.includes(userId) || conversation.isLocked) return null;
  return { conversation, blockedIds };
}

export async function getCallAccess(userId: string, conversationId: string): Promise<CallAccess> {
  const access = await findCallAccess(userId, conversationId);
  if (!access) throw createRefusal("notFound", `conversationId ${conversationId} was not found`);
  return access;
}

export function hasBlockedParticipant(call: Call, { blockedIds }: CallAccess): boolean {
  return call.participants.some(({ userId }) => blockedIds.has(userId));
}

export function createParticipant(
  { conversation }: CallAccess,
  { account, deviceId, now }: CallerContext,
): Participant {
  const publicKey = conversation.deviceKeys[deviceId]?.publicKey;
  if (!publicKey) {
    throw createRefusal("unavailable", `conversation ${conversation.id} has no key of ${deviceId}`);
  }
  return { userId: account.id, deviceId, publicKey, joinId: randomUUID(), lastSeenAt: now };
}

/** Adds `participant`, or throws the refusal that says why not. A block looks like `notFound`. */
export function admitParticipant(
  call: Call,
  access: CallAccess,
  participant: Participant,
  now: number,
): Call {
  if (hasBlockedParticipant(call, access)) {
    throw createRefusal("notFound", `callId ${call.id} was not found`);
  }
  try {
    return addParticipant(call, participant, now);
  } catch (error) {
    throw error instanceof Failure ? createRefusal(error.reason, error.message) : error;
  }
}
