import { z } from "zod";
import { messageContentSchema } from "@domain/chats/payload";
import { systemEventSchema } from "@domain/chats/systemEvent";

const chatContentSchema = z.discriminatedUnion("kind", [
  ...messageContentSchema.options,
  z.object({ kind: z.literal("system"), event: systemEventSchema }),
  z.object({ kind: z.literal("deleted"), deletedBy: z.enum(["sender", "moderator"]) }),
  z.object({ kind: z.literal("unreadable"), reason: z.enum(["invalid", "notForDevice"]) }),
]);
export type ChatContent = z.infer<typeof chatContentSchema>;

/** A stored message after decryption, as this device caches it. */
export const chatMessageSchema = z.object({
  id: z.string(),
  conversationId: z.string(),
  senderId: z.string(),
  sentAt: z.number(),
  /** Orders the versions of one message. */
  updatedAt: z.number(),
  content: chatContentSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** The `updatedAt` of an acknowledged message whose server time has not arrived yet. */
export const PROVISIONAL_UPDATED_AT = 0;

/** Orders by the server's time, so that no phone's clock affects the order. */
function compareMessages(a: ChatMessage, b: ChatMessage): number {
  return a.sentAt - b.sentAt || (a.id < b.id ? -1 : Number(a.id > b.id));
}

/** The newest version of each message in `current` and `incoming`, oldest message first. */
export function mergeMessages(current: ChatMessage[], incoming: ChatMessage[]): ChatMessage[] {
  const messagesById = new Map(current.map((message) => [message.id, message]));
  for (const message of incoming) {
    const existing = messagesById.get(message.id);
    if (!existing || existing.updatedAt < message.updatedAt) messagesById.set(message.id, message);
  }
  return [...messagesById.values()].sort(compareMessages);
}
