import { onSnapshot, type DocumentReference, type Query } from "firebase/firestore";
import type { z } from "zod";
import { parseDocument, parseOptionalDocument } from "@domain/documents";
import { getFailureReason } from "./failureReason";

// Offline, Firestore reports whatever it has not loaded in this run as missing. These listeners
// pass on only what the server confirmed, so that cached content is not replaced by nothing.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

interface Observer<Value> {
  onValue(value: Value): void;
  /** The listener has ended. A rule's denial has the reason `forbidden`. */
  onFailure(reason: string): void;
}

export function listenToDocument<Schema extends z.ZodType>(
  reference: DocumentReference,
  schema: Schema,
  { onValue, onFailure }: Observer<z.output<Schema> | null>,
): () => void {
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    (snapshot) => {
      if (snapshot.metadata.fromCache && !snapshot.metadata.hasPendingWrites) return;
      const data = () => snapshot.data({ serverTimestamps: "estimate" });
      onValue(parseOptionalDocument(schema, { id: snapshot.id, data }));
    },
    (error) => onFailure(getFailureReason(error)),
  );
}

export function listenToQuery<Schema extends z.ZodType>(
  query: Query,
  schema: Schema,
  { onValue, onFailure }: Observer<z.output<Schema>[]>,
): () => void {
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      onValue(
        snapshot.docs.map((document) => {
          const data = () => document.data({ serverTimestamps: "estimate" });
          return parseDocument(schema, { id: document.id, data });
        }),
      );
    },
    (error) => onFailure(getFailureReason(error)),
  );
}
