import { getOtherUserId } from "@domain/friends/friendStatus";
import type { Friendship } from "@domain/friends/relationship";
import { firestore } from "../core/firebase";
import type { NotificationEvent } from "./NotificationEvent";
import { notifyUsers } from "./notifyUsers";
import type { PushSender } from "./PushSender";

export async function notifyPostAuthor(
  sender: PushSender | null,
  event: Omit<NotificationEvent, "subject" | "recipientIds">,
): Promise<void> {
  const post = await firestore.doc(`posts/${event.targetId}`).get();
  const authorId: string | undefined = post.get("authorId");
  if (authorId === undefined || authorId === event.actorId) return;
  await notifyUsers(sender, { ...event, subject: null, recipientIds: [authorId] });
}

/** The event's id is the pair's, so cancelling and repeating a request does not notify again. */
export async function notifyOfFriendship(
  sender: PushSender | null,
  before: Friendship | null,
  after: Friendship,
): Promise<void> {
  const { id, requesterId } = after;
  const addresseeId = getOtherUserId(after, requesterId);
  const describeEvent = (actorId: string, recipientId: string) => ({
    id,
    actorId,
    targetId: actorId,
    subject: null,
    recipientIds: [recipientId],
  });

  if (before === null && after.state === "pending") {
    await notifyUsers(sender, {
      ...describeEvent(requesterId, addresseeId),
      type: "friendRequest",
    });
  } else if (before?.state === "pending" && after.state === "accepted") {
    await notifyUsers(sender, {
      ...describeEvent(addresseeId, requesterId),
      type: "friendAccepted",
    });
  }
}
