import { createHash } from "node:crypto";
import { userSchema, type Language } from "@domain/accounts/user";
import { RING_TIMEOUT_MS } from "@domain/calls/call";
import { CATEGORIES_BY_TYPE, notificationSettingsSchema } from "@domain/notifications/notification";
import { RINGTONE_FILE_NAME } from "@domain/notifications/push";
import { DAY_MS, HOUR_MS, SECOND_MS } from "@domain/time";
import { splitIntoChunks } from "@domain/splitIntoChunks";
import { findUser } from "../core/accounts";
import { firestore } from "../core/firebase";
import type { NotificationEvent } from "./NotificationEvent";
import type { OutgoingPush, PushSender } from "./PushSender";
import { getPushBody } from "./pushTexts";
import { deletePushTokens, type DeviceToken } from "./pushTokens";

const MAX_PUSHES_PER_REQUEST = 500;
const TTLS_MS: Record<string, number> = { call: RING_TIMEOUT_MS, planReminder: HOUR_MS };

/** The language of each user whose settings allow a push for `event`. */
async function findLanguages(event: NotificationEvent, userIds: string[]) {
  const readDocuments = (collectionName: string) =>
    firestore.getAll(...userIds.map((userId) => firestore.collection(collectionName).doc(userId)));
  const [users, settings] = await Promise.all([
    readDocuments("users"),
    readDocuments("notificationSettings"),
  ]);
  const category = CATEGORIES_BY_TYPE[event.type];
  const allowingUsers = users.filter(
    (user, index) =>
      user.exists && notificationSettingsSchema.parse(settings[index]?.data() ?? {})[category],
  );
  return new Map(
    allowingUsers.map((user) => [user.id, userSchema.shape.language.parse(user.get("language"))]),
  );
}

async function findTitle({ type, actorId, subject }: NotificationEvent): Promise<string | null> {
  if (CATEGORIES_BY_TYPE[type] === "plans") return subject;
  const actor = await findUser(actorId);
  if (!actor) return null;
  return subject === null ? actor.displayName : `${actor.displayName} · ${subject}`;
}

function createPush(
  { type, targetId }: NotificationEvent,
  { platform, token }: DeviceToken,
  title: string,
  language: Language,
): OutgoingPush {
  const category = CATEGORIES_BY_TYPE[type];
  return {
    platform,
    token,
    title,
    body: getPushBody(type, language),
    channel: type === "missedCall" ? "missedCalls" : category,
    sound: type === "call" ? RINGTONE_FILE_NAME : "default",
    // By category, so that a missed call replaces its ringing notification. APNs allows 64 bytes.
    collapseKey: createHash("sha256").update(`${category}:${targetId}`).digest("base64url"),
    ttlSec: (TTLS_MS[type] ?? DAY_MS) / SECOND_MS,
    data: { type, targetId },
  };
}

/** Pushes `event` to each of `deviceTokens` whose user's settings allow it. */
export async function sendPushes(
  sender: PushSender,
  event: NotificationEvent,
  deviceTokens: DeviceToken[],
): Promise<void> {
  if (deviceTokens.length === 0) return;
  const userIds = [...new Set(deviceTokens.map(({ userId }) => userId))];
  const [languages, title] = await Promise.all([findLanguages(event, userIds), findTitle(event)]);
  if (title === null) return;

  const pushes = deviceTokens.flatMap((deviceToken) => {
    const language = languages.get(deviceToken.userId);
    return language ? [createPush(event, deviceToken, title, language)] : [];
  });
  for (const chunk of splitIntoChunks(pushes, MAX_PUSHES_PER_REQUEST)) {
    const { rejectedTokens } = await sender.send(chunk);
    await Promise.all(rejectedTokens.map((token) => deletePushTokens("token", token)));
  }
}
