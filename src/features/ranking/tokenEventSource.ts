import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from "firebase/firestore";
import { parseDocument } from "@domain/documents";
import { compareTokenEvents, tokenEventSchema, type TokenEvent } from "@domain/tokens/tokenEvent";
import { createRemoteQuery } from "@/services/session/remoteValue";
import { defineSessionSingleton } from "@/services/session/session";
import type { PageSource } from "./usePagedItems";

const PAGE_SIZE = 30;

/** The signed-in user's token events, newest first. */
export const getTokenEventSource = defineSessionSingleton((session): PageSource<TokenEvent> => {
  const pageQuery = query(
    collection(session.firestore, "tokenEvents"),
    where("userId", "==", session.userId),
    orderBy("createdAt", "desc"),
    orderBy(documentId(), "desc"),
    limit(PAGE_SIZE),
  );
  return {
    firstPage: createRemoteQuery(session, "tokenEvents", pageQuery, tokenEventSchema),
    pageSize: PAGE_SIZE,
    compareItems: compareTokenEvents,
    async fetchPageAfter({ createdAt, id }) {
      const cursor = startAfter(Timestamp.fromMillis(createdAt), id);
      const snapshots = await getDocsFromServer(query(pageQuery, cursor));
      return snapshots.docs.map((snapshot) => parseDocument(tokenEventSchema, snapshot));
    },
  };
});
