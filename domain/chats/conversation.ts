import { z } from "zod";
import { publicKeySchema } from "../accounts/device";
import { idSchema, timestampSchema } from "../schemas";

export const MAX_MEMBER_COUNT = 256;

/** The active devices of a conversation's members, by device id. */
const deviceKeysSchema = z.record(
  idSchema,
  z.object({ userId: idSchema, publicKey: publicKeySchema }),
);
export type DeviceKeys = z.infer<typeof deviceKeysSchema>;

/** `conversations/{id}`: written only by the server. A direct one has its members' pair id. */
export const conversationSchema = z.object({
  id: idSchema,
  universityId: idSchema,
  type: z.enum(["direct", "group", "plan"]),
  title: z.string().nullable(),
  /** In the order in which they joined. */
  memberIds: z.array(idSchema),
  /** A plan conversation's only admin is the plan's host. */
  adminIds: z.array(idSchema),
  planId: idSchema.nullable(),
  deviceKeys: deviceKeysSchema,
  isLocked: z.boolean(),
  createdAt: timestampSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

/** The other member of a direct conversation, or null for a group or a plan. */
export function getPartnerId(conversation: Conversation, userId: string): string | null {
  if (conversation.type !== "direct") return null;
  return conversation.memberIds.find((memberId) => memberId !== userId) ?? null;
}

export function listPublicKeys(deviceKeys: DeviceKeys, userId: string): string[] {
  return Object.values(deviceKeys)
    .filter((device) => device.userId === userId)
    .map((device) => device.publicKey);
}

/** Leaves out any device whose owner the screens do not show as a member, so none can read unseen. */
export function selectMemberDevices(conversation: Conversation, userId: string): DeviceKeys {
  const partnerId = getPartnerId(conversation, userId);
  const memberIds = new Set(partnerId ? [userId, partnerId] : conversation.memberIds);
  return Object.fromEntries(
    Object.entries(conversation.deviceKeys).filter(([, device]) => memberIds.has(device.userId)),
  );
}

/** `accounts/{userId}/chatSettings/{conversationId}`: written and read by the account's owner. */
export const chatSettingsSchema = z.object({
  id: idSchema,
  isMuted: z.boolean(),
  isPinned: z.boolean(),
});
export type ChatSettings = z.infer<typeof chatSettingsSchema>;
