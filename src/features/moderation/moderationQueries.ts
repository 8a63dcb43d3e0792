import { collection, limit, orderBy, query, where } from "firebase/firestore";
import { moderationActionSchema } from "@domain/moderation/decision";
import { evidenceSchema } from "@domain/moderation/evidence";
import { createRemoteQuery } from "@/services/session/remoteValue";
import { defineSessionSingleton } from "@/services/session/session";

export const MAX_QUEUE_LENGTH = 200;
const MAX_HISTORY_LENGTH = 200;

/** The oldest open reports of the moderator's university, except those about the moderator. */
export const getRemoteEvidence = defineSessionSingleton((session) =>
  createRemoteQuery(
    session,
    "reportEvidence",
    query(
      collection(session.firestore, "reportEvidence"),
      where("universityId", "==", session.universityId),
      where("authorId", "!=", session.userId),
      orderBy("createdAt"),
      limit(MAX_QUEUE_LENGTH),
    ),
    evidenceSchema,
  ),
);

/** The latest decisions of the university's moderators. */
export const getRemoteModerationActions = defineSessionSingleton((session) =>
  createRemoteQuery(
    session,
    "moderationActions",
    query(
      collection(session.firestore, "moderationActions"),
      where("universityId", "==", session.universityId),
      orderBy("createdAt", "desc"),
      limit(MAX_HISTORY_LENGTH),
    ),
    moderationActionSchema,
  ),
);
