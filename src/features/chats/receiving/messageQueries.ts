import {
  collection,
  collectionGroup,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  startAt,
  Timestamp,
  where,
  type DocumentSnapshot,
} from "firebase/firestore";
import type { Session } from "@/services/session/session";
import type { ChatMessage } from "../chatMessage";

export const HISTORY_PAGE_SIZE = 50;
export const SYNC_PAGE_SIZE = 500;

/** `Timestamp.fromMillis` can lose the last microsecond, and a cursor must match exactly. */
function toExactTimestamp(time: number): Timestamp {
  const microseconds = Math.round(time * 1000);
  return new Timestamp(Math.floor(microseconds / 1e6), (microseconds % 1e6) * 1000);
}

/** The page of messages before `oldest`, or the latest page, newest first. */
export function queryHistory(session: Session, conversationId: string, oldest?: ChatMessage) {
  return query(
    collection(session.firestore, "conversations", conversationId, "messages"),
    where("recipientIds", "array-contains", session.userId),
    where("sentAt", ">=", toExactTimestamp(session.linkedAt)),
    orderBy("sentAt", "desc"),
    orderBy(documentId(), "desc"),
    ...(oldest ? [startAfter(toExactTimestamp(oldest.sentAt), oldest.id)] : []),
    limit(HISTORY_PAGE_SIZE),
  );
}

/** The user's new and changed messages in every conversation, from a time or a document on. */
export function queryChanges(session: Session, start: number | DocumentSnapshot) {
  return query(
    collectionGroup(session.firestore, "messages"),
    where("recipientIds", "array-contains", session.userId),
    orderBy("updatedAt"),
    startAt(typeof start === "number" ? toExactTimestamp(start) : start),
    limit(SYNC_PAGE_SIZE),
  );
}
