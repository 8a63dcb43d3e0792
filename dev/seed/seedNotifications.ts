import { getPairId } from "@domain/friends/relationship";
import type { StoredNotification } from "@domain/notifications/notification";
import { HOUR_MS, MINUTE_MS } from "@domain/time";
import { getNotificationId } from "../../functions/src/notifications/notifyUsers";
import { createTestNotification } from "../../test/support/notificationFactories";
import { SEED_POSTS } from "./postContent";

const USER_ID = "maya";
const UNREAD_AGE_MS = 5 * HOUR_MS;

/** `id` is the event id that the trigger uses. */
type SeedEvent = Pick<StoredNotification, "id" | "type" | "actorId" | "targetId"> & {
  subject?: string;
  ageMs: number;
};

function listPostEvents(): SeedEvent[] {
  const posts = SEED_POSTS.filter(({ id }) => id.startsWith(`post-${USER_ID}-`));
  return posts.flatMap(({ id: targetId, ageMinutes, likedBy, comments = [] }) => [
    ...(likedBy?.split(" ") ?? []).map((actorId, index): SeedEvent => {
      const ageMs = (ageMinutes - 1 - index) * MINUTE_MS;
      return { id: `${targetId}_${actorId}`, type: "like", actorId, targetId, ageMs };
    }),
    ...comments.map(([actorId], index): SeedEvent => {
      const id = `${targetId}_${targetId}-comment-${index + 1}`;
      const ageMs = (ageMinutes - 2 * (index + 1)) * MINUTE_MS;
      return { id, type: "comment", actorId, targetId, ageMs };
    }),
  ]);
}

const OTHER_EVENTS: SeedEvent[] = [
  {
    id: "stats-revision_seed",
    type: "planChanged",
    actorId: "amara",
    targetId: "stats-revision",
    subject: "Stats revision",
    ageMs: 35 * MINUTE_MS,
  },
  ...["zara", "felix"].map((actorId): SeedEvent => {
    const id = getPairId(USER_ID, actorId);
    return { id, type: "friendRequest", actorId, targetId: actorId, ageMs: 3 * HOUR_MS };
  }),
  {
    id: "call-jonas",
    type: "missedCall",
    actorId: "jonas",
    targetId: getPairId(USER_ID, "jonas"),
    ageMs: 25 * HOUR_MS,
  },
];

/**
 * The triggers date what the seed causes as "now". This gives Maya's notifications the age of their
 * events, under the same ids, so it works whether a trigger runs before it or after.
 */
export async function seedNotifications(now: number): Promise<void> {
  const events = [...listPostEvents(), ...OTHER_EVENTS].filter(
    ({ actorId }) => actorId !== USER_ID,
  );
  await Promise.all(
    events.map(({ ageMs, ...event }) =>
      createTestNotification(
        { userId: USER_ID },
        { userId: event.actorId },
        {
          ...event,
          id: getNotificationId(USER_ID, event),
          createdAt: now - ageMs,
          isRead: ageMs > UNREAD_AGE_MS,
        },
      ),
    ),
  );
}
