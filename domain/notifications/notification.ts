import { z } from "zod";
import { idSchema, timestampSchema } from "../schemas";

export const NOTIFICATION_CATEGORIES = [
  "messages",
  "calls",
  "comments",
  "likes",
  "plans",
  "friends",
] as const;
export type NotificationCategory = (typeof NOTIFICATION_CATEGORIES)[number];

/** The types that the notification centre keeps. */
const storedTypeSchema = z.enum([
  "missedCall",
  "comment",
  "like",
  "planChanged",
  "planCancelled",
  "planReminder",
  "friendRequest",
  "friendAccepted",
]);

const notificationTypeSchema = z.enum([...storedTypeSchema.options, "message", "call"]);
export type NotificationType = z.infer<typeof notificationTypeSchema>;

export const CATEGORIES_BY_TYPE: Record<NotificationType, NotificationCategory> = {
  message: "messages",
  call: "calls",
  missedCall: "calls",
  comment: "comments",
  like: "likes",
  planChanged: "plans",
  planCancelled: "plans",
  planReminder: "plans",
  friendRequest: "friends",
  friendAccepted: "friends",
};

export function isStoredType(type: NotificationType): boolean {
  return storedTypeSchema.safeParse(type).success;
}

/** What a tap opens. `targetId` is the id of a conversation, post, plan or user, by `type`. */
export const notificationTargetSchema = z.object({
  type: notificationTypeSchema,
  targetId: idSchema,
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** `notifications/{id}`: written only by the server, read only by `userId`. */
export const notificationSchema = z.object({
  id: z.string(),
  userId: idSchema,
  type: storedTypeSchema,
  targetId: idSchema,
  /** The user who caused it. For a plan, its host. */
  actorId: idSchema,
  /** The title of the plan or group, or null. */
  subject: z.string().nullable(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
});
export type StoredNotification = z.infer<typeof notificationSchema>;

/** `notificationSettings/{userId}`: written by its owner. A category is on unless it is false. */
export const notificationSettingsSchema = z.object({
  messages: z.boolean().default(true),
  calls: z.boolean().default(true),
  comments: z.boolean().default(true),
  likes: z.boolean().default(true),
  plans: z.boolean().default(true),
  friends: z.boolean().default(true),
} satisfies Record<NotificationCategory, z.ZodType>);

export const DEFAULT_NOTIFICATION_SETTINGS = notificationSettingsSchema.parse({});
