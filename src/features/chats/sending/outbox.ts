import { z } from "zod";
import type { MessageContent } from "@domain/chats/payload";
import { Failure } from "@domain/failure";
import { createId } from "@/services/crypto/createId";
import { getFailureReason } from "@/services/firebase/failureReason";
import { abandonUpload } from "@/services/media/abandonUpload";
import { discardStagedMedia } from "@/services/media/stagedMedia";
import { removeUploadedMedia, uploadMedia } from "@/services/media/uploadMedia";
import { DeferredFailure, type SendContext, type WriteChannel } from "@/services/queue/queueTypes";
import { defineSessionSingleton, type Session } from "@/services/session/session";
import { getConversationList } from "../conversations";
import { deliverMessage, deliverTombstone } from "./deliverMessage";
import type { DisplayedMessage } from "../displayedMessages";
import {
  outboxPayloadSchema,
  outgoingContentSchema,
  type OutboxItem,
  type OutboxPayload,
  type OutgoingContent,
} from "./outboxPayload";

/** An unreachable Firestore is like being offline: the item waits, and no attempt is counted. */
function deferIfUnreachable(error: unknown): never {
  if (getFailureReason(error) !== "offline") throw error;
  throw new DeferredFailure("offline", "Firestore is unreachable");
}

function isQueued(session: Session, id: string): boolean {
  return getOutbox(session)
    .store.getState()
    .items.some((item) => item.id === id);
}

async function uploadContent(
  session: Session,
  payload: Extract<OutboxPayload, { action: "send" }>,
  { reportProgress, savePayload }: SendContext<OutboxPayload>,
): Promise<MessageContent> {
  if (!("staged" in payload.content)) return payload.content;
  const { staged, ...fields } = payload.content;
  reportProgress(0);
  const content = { ...fields, media: await uploadMedia(session, staged, reportProgress) };
  await savePayload({ ...payload, content });
  await discardStagedMedia(session, staged);
  return content;
}

async function sendItem(session: Session, item: OutboxItem, context: SendContext<OutboxPayload>) {
  const { id, payload } = item;
  const { conversationId } = payload;
  if (payload.action === "delete") {
    await deliverTombstone(session, conversationId, payload.messageId).catch(deferIfUnreachable);
    if (payload.media) await removeUploadedMedia(session, payload.media);
    return;
  }
  const content = await uploadContent(session, payload, context);
  // The user may have deleted the message during its upload.
  if (!isQueued(session, id)) return;
  await deliverMessage(session, { id, conversationId, content }).catch(deferIfUnreachable);
}

/** Messages, reactions and deletions that the server has not acknowledged, in order for each chat. */
export const getOutbox = defineSessionSingleton((session): WriteChannel<OutboxPayload> => {
  const channel = session.writeQueue.openChannel<OutboxPayload>({
    kind: "message",
    payloadSchema: outboxPayloadSchema,
    send: (item, context) => sendItem(session, item, context),
  });
  // A change of conversations may mean that a recipient has signed in again.
  getConversationList(session).store.subscribe(() => {
    for (const { id, reason } of channel.store.getState().items) {
      if (reason === "noDevice") channel.retry(id);
    }
  });
  return channel;
});

function getOrderKey(conversationId: string): string {
  return `chat:${conversationId}`;
}

async function enqueuePayload(session: Session, payload: OutboxPayload): Promise<string> {
  const id = createId();
  await getOutbox(session).enqueue({ id, orderKey: getOrderKey(payload.conversationId), payload });
  return id;
}

/** Shows the message at once, and resolves to its id when it is safely queued. */
export async function sendMessage(
  session: Session,
  conversationId: string,
  content: OutgoingContent,
): Promise<string> {
  const parsed = outgoingContentSchema.safeParse(content);
  if (!parsed.success) throw new Failure("invalidInput", z.prettifyError(parsed.error));
  return enqueuePayload(session, { action: "send", conversationId, content: parsed.data });
}

/** Deletes one of the user's messages for everyone, also if it is queued or being written now. */
export async function deleteMessage(
  session: Session,
  { id, conversationId, content }: DisplayedMessage,
): Promise<void> {
  const media = "media" in content ? content.media : null;
  await Promise.all([
    enqueuePayload(session, { action: "delete", conversationId, messageId: id, media }),
    getOutbox(session).remove(id),
  ]);
  if ("staged" in content)
    await abandonUpload(session, content.staged, getOrderKey(conversationId));
}
