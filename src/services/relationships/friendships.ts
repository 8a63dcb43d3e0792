import { collection, query, where } from "firebase/firestore";
import { getOtherUserId } from "@domain/friends/friendStatus";
import { friendshipSchema } from "@domain/friends/relationship";
import { createRemoteQuery } from "../session/remoteValue";
import { defineSessionSingleton } from "../session/session";
import { createUserIdStore } from "./userIdStore";

/** The user's friendships, pending and accepted. */
export const getRemoteFriendships = defineSessionSingleton((session) =>
  createRemoteQuery(
    session,
    "friendships",
    query(
      collection(session.firestore, "friendships"),
      where("userIds", "array-contains", session.userId),
    ),
    friendshipSchema,
  ),
);

/** The ids of the user's accepted friends. */
export const getFriendIdStore = defineSessionSingleton((session) => {
  const friendships = getRemoteFriendships(session);
  return createUserIdStore(session, [friendships], () =>
    (friendships.store.getState().value ?? [])
      .filter((friendship) => friendship.state === "accepted")
      .map((friendship) => getOtherUserId(friendship, session.userId)),
  );
});
