import { onSnapshot, type DocumentReference, type Query } from "firebase/firestore";
import type { z } from "zod";
import { parseDocument, parseOptionalDocument } from "@domain/documents";
import { getFailureReason } from "./failureReason";

// Offline, Firestore reports whatever it has not loaded in this run as missing. These listeners
// pass on only what the server confirmed, so that cached content is not replaced by nothing.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

interface Observer<Value> {
  onValue(value: Value): void;
  /** The listener has ended, or a document is malformed. A rule's denial has the reason `forbidden`. */
  onFailure(reason: string): void;
}

/** An error thrown from a snapshot callback is uncaught, which ends a release build. */
function emitParsedValue<Value>(observer: Observer<Value>, parseValue: () => Value): void {
  let value: Value;
  try {
    value = parseValue();
  } catch (error) {
    return observer.onFailure(getFailureReason(error));
  }
  observer.onValue(value);
}

export function listenToDocument<Schema extends z.ZodType>(
  reference: DocumentReference,
  schema: Schema,
  observer: Observer<z.output<Schema> | null>,
): () => void {
  return onSnapshot(
    reference,
    LISTEN_OPTIONS,
    (snapshot) => {
      if (snapshot.metadata.fromCache && !snapshot.metadata.hasPendingWrites) return;
      const data = () => snapshot.data({ serverTimestamps: "estimate" });
      emitParsedValue(observer, () => parseOptionalDocument(schema, { id: snapshot.id, data }));
    },
    (error) => observer.onFailure(getFailureReason(error)),
  );
}

export function listenToQuery<Schema extends z.ZodType>(
  query: Query,
  schema: Schema,
  observer: Observer<z.output<Schema>[]>,
): () => void {
  return onSnapshot(
    query,
    LISTEN_OPTIONS,
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      emitParsedValue(observer, () =>
        snapshot.docs.map((document) => {
          const data = () => document.data({ serverTimestamps: "estimate" });
          return parseDocument(schema, { id: document.id, data });
        }),
      );
    },
    (error) => observer.onFailure(getFailureReason(error)),
  );
}
