import { z } from "zod";
import { publicKeySchema } from "../accounts/device";
import { idSchema, timestampSchema } from "../schemas";
import { systemEventSchema } from "./systemEvent";

/** Content that one device encrypted for several others. */
export const envelopeSchema = z.object({
  senderDeviceId: idSchema,
  senderPublicKey: publicKeySchema,
  /** Base64 of a nonce and a secretbox under a random content key. */
  ciphertext: z.string(),
  /** The content key, wrapped for each recipient device id, in base64. */
  wrappedKeys: z.record(z.string(), z.string()),
});
export type Envelope = z.infer<typeof envelopeSchema>;

/** The fields that every stored message has, whatever its `kind`. */
export const messageHeaderSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  senderId: idSchema,
  /** The members when it was sent, the sender included. Only they can read the document. */
  recipientIds: z.array(idSchema),
  sentAt: timestampSchema,
  /** Equals `sentAt` until the message is deleted. */
  updatedAt: timestampSchema,
});

const encryptedMessageSchema = messageHeaderSchema.extend({
  ...envelopeSchema.shape,
  kind: z.enum(["text", "photo", "video", "voice", "reaction"]),
});
type EncryptedMessage = z.infer<typeof encryptedMessageSchema>;

/** `conversations/{conversationId}/messages/{id}`. */
export const messageSchema = z.discriminatedUnion("kind", [
  encryptedMessageSchema,
  messageHeaderSchema.extend({ kind: z.literal("system"), event: systemEventSchema }),
  messageHeaderSchema.extend({
    kind: z.literal("deleted"),
    deletedBy: z.enum(["sender", "moderator"]),
  }),
]);
export type Message = z.infer<typeof messageSchema>;

/** The fields that a tombstone removes. */
export const ENVELOPE_FIELD_NAMES = envelopeSchema.keyof().options;

export function isEncryptedMessage(message: Message): message is EncryptedMessage {
  return message.kind !== "system" && message.kind !== "deleted";
}

export function getMessagePath(conversationId: string, messageId: string): string {
  return `conversations/${conversationId}/messages/${messageId}`;
}

/** What a message's envelope is bound to: it cannot be opened under another id or sender. */
export function getMessageContext({
  conversationId,
  id,
  senderId,
}: Pick<Message, "conversationId" | "id" | "senderId">): string {
  return `${getMessagePath(conversationId, id)}/${senderId}`;
}
