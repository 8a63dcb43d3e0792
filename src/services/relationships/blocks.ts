import { collection, query, where } from "firebase/firestore";
import { blockSchema, hiddenUserSchema } from "@domain/friends/block";
import { createRemoteQuery } from "../session/remoteValue";
import { defineSessionSingleton } from "../session/session";
import { createUserIdStore } from "./userIdStore";

/** The blocks that the user made. */
export const getRemoteBlocks = defineSessionSingleton((session) =>
  createRemoteQuery(
    session,
    "blocks",
    query(collection(session.firestore, "blocks"), where("blockerId", "==", session.userId)),
    blockSchema,
  ),
);

/** The server's list of the users on the other side of a block. It follows `blocks` by a trigger. */
export const getRemoteHiddenUsers = defineSessionSingleton((session) =>
  createRemoteQuery(
    session,
    "hiddenUsers",
    collection(session.firestore, "accounts", session.userId, "hiddenUsers"),
    hiddenUserSchema,
  ),
);

/** The ids of everyone whom the user blocked, and of everyone who blocked the user. */
export const getBlockedUserIdStore = defineSessionSingleton((session) => {
  const blocks = getRemoteBlocks(session);
  const hiddenUsers = getRemoteHiddenUsers(session);
  return createUserIdStore(session, [blocks, hiddenUsers], () => [
    ...(blocks.store.getState().value ?? []).map((block) => block.blockedId),
    ...(hiddenUsers.store.getState().value ?? []).map((user) => user.id),
  ]);
});
