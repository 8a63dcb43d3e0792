import { doc, type DocumentReference, type Query } from "firebase/firestore";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { idSchema } from "@domain/schemas";
import { listenToDocument, listenToQuery } from "../firebase/listeners";
import { createRetainer } from "./retainer";
import { defineSessionSingleton, type Session } from "./session";

export interface RemoteState<Value> {
  /** Undefined until the cache or the server has answered. */
  value: Value | undefined;
  /** Why the listener ended, or null while it is live. */
  failureReason: string | null;
}

/** A live value that is served from the cache first. It listens only while someone retains it. */
export interface RemoteValue<Value> {
  store: StoreApi<RemoteState<Value>>;
  /** Returns the release function. */
  retain(): () => void;
  /** Listens again: after a failure, or to have the rules checked again. */
  reload(): void;
  /** Like `reload`, and first erases the value from memory and from the cache. */
  invalidate(): void;
}

type Listen<Value> = (observer: {
  onValue(value: Value): void;
  onFailure(reason: string): void;
}) => () => void;

export function createRemoteValue<Value>(
  session: Session,
  cacheKey: string,
  schema: z.ZodType<Value>,
  listen: Listen<Value>,
): RemoteValue<Value> {
  const store = createStore<RemoteState<Value>>(() => ({ value: undefined, failureReason: null }));
  const retainer = createRetainer(startListening, stopListening);
  let isCacheValid = true;
  let unsubscribe: (() => void) | undefined;

  function handleValue(value: Value): void {
    if (JSON.stringify(value) === JSON.stringify(store.getState().value)) return;
    store.setState({ value });
    void session.cache.writeEvictable(cacheKey, value);
  }

  function stopListening(): void {
    unsubscribe?.();
    unsubscribe = undefined;
  }

  function startListening(): void {
    stopListening();
    if (store.getState().failureReason) store.setState({ failureReason: null });
    unsubscribe = listen({
      onValue: handleValue,
      onFailure: (failureReason) => store.setState({ failureReason }),
    });
  }

  void session.cache.read(cacheKey, schema).then((value) => {
    const needsCachedValue = isCacheValid && store.getState().value === undefined;
    if (needsCachedValue && value !== undefined) store.setState({ value });
  });
  session.onClose(stopListening);

  return {
    store,
    ...retainer,
    invalidate() {
      isCacheValid = false;
      store.setState({ value: undefined });
      void session.cache.remove(cacheKey);
      retainer.reload();
    },
  };
}

/** The value is null when the document is missing and when the rules deny it: the two look alike. */
export function createRemoteDocument<Value>(
  session: Session,
  reference: DocumentReference,
  schema: z.ZodType<Value>,
): RemoteValue<Value | null> {
  return createRemoteValue(session, reference.path, schema.nullable(), ({ onValue, onFailure }) =>
    listenToDocument(reference, schema, {
      onValue,
      onFailure: (reason) => (reason === "forbidden" ? onValue(null) : onFailure(reason)),
    }),
  );
}

export function createRemoteQuery<Value>(
  session: Session,
  cacheKey: string,
  query: Query,
  schema: z.ZodType<Value>,
): RemoteValue<Value[]> {
  return createRemoteValue(session, cacheKey, z.array(schema), (observer) =>
    listenToQuery(query, schema, observer),
  );
}

/** Replaces a malformed id from a link, which Firestore would throw on. No document has this id. */
const documentIdSchema = idSchema.catch("~");

/** Returns a getter of the session's one `RemoteValue` for each document of `collectionPath`. */
export function defineRemoteDocuments<Value>(collectionPath: string, schema: z.ZodType<Value>) {
  const getDocuments = defineSessionSingleton(() => new Map<string, RemoteValue<Value | null>>());
  return (session: Session, id: string): RemoteValue<Value | null> => {
    const documents = getDocuments(session);
    const document =
      documents.get(id) ??
      createRemoteDocument(
        session,
        doc(session.firestore, collectionPath, documentIdSchema.parse(id)),
        schema,
      );
    documents.set(id, document);
    return document;
  };
}
