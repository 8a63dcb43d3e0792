import { collection, query, where, type Query, type QueryConstraint } from "firebase/firestore";
import type { Session } from "../session/session";

/** The entries in `entryPath` that are addressed to the user or to the user's university. */
export function queryEntries(
  session: Session,
  entryPath: string,
  ...filters: QueryConstraint[]
): Query {
  return query(
    collection(session.firestore, entryPath),
    where("audienceKey", "in", [session.universityId, session.userId]),
    ...filters,
  );
}
