import { onSnapshot, type DocumentSnapshot, type QuerySnapshot } from "firebase/firestore";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { timestampSchema } from "@domain/schemas";
import { SECOND_MS } from "@domain/time";
import { getFailureReason } from "@/services/firebase/failureReason";
import { defineSessionSingleton } from "@/services/session/session";
import { queryChanges, SYNC_PAGE_SIZE } from "./messageQueries";
import { readMessages } from "./messageReader";
import { createPersistedStore } from "@/services/session/persistedStore";
import { receiveMessages } from "./receiveMessages";

/** A server timestamp is not commit order, so reading resumes a little before the last message. */
const OVERLAP_MS = 5 * SECOND_MS;
const RESTART_DELAY_MS = 30 * SECOND_MS;

const cursorSchema = z.object({ cursor: z.number() });

function getUpdateTime(snapshot: DocumentSnapshot): number {
  return timestampSchema.parse(snapshot.get("updatedAt"));
}

function isCommitted(snapshot: DocumentSnapshot): boolean {
  return !snapshot.metadata.hasPendingWrites;
}

/** Where the next page starts: within the overlap, and at least half-way through a burst. */
function findResumePoint(page: DocumentSnapshot[], endTime: number): DocumentSnapshot | undefined {
  const secondHalf = page.slice(Math.floor(page.length / 2));
  return secondHalf.find((snapshot) => getUpdateTime(snapshot) >= endTime - OVERLAP_MS);
}

/**
 * The one listener that feeds every conversation. It holds at most one page and moves on when that
 * fills, so neither a long absence nor a long session accumulates documents.
 */
export const getMessageSync = defineSessionSingleton((session) => {
  const position = createPersistedStore(session, "messageCursor", cursorSchema, { cursor: 0 });
  const statusStore = createStore<{ isCaughtUp: boolean; failureReason: string | null }>(() => ({
    isCaughtUp: false,
    failureReason: null,
  }));
  let unsubscribe: (() => void) | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;
  let processing = position.loaded;
  let isCacheComplete = true;
  let isClosed = false;

  function stopListening(): void {
    unsubscribe?.();
    clearTimeout(restartTimer);
  }

  function handleFailure(error: unknown): void {
    stopListening();
    statusStore.setState({ failureReason: getFailureReason(error) });
    if (!isClosed) restartTimer = setTimeout(restartListener, RESTART_DELAY_MS);
  }

  async function processSnapshot(snapshot: QuerySnapshot): Promise<void> {
    if (isClosed || statusStore.getState().failureReason) return;
    const changed = snapshot
      .docChanges({ includeMetadataChanges: true })
      .filter((change) => change.type !== "removed" && isCommitted(change.doc))
      .map((change) => change.doc);
    const isStored = await receiveMessages(session, await readMessages(session, changed));
    isCacheComplete &&= isStored;
    if (snapshot.metadata.fromCache) return;

    const page = snapshot.docs.filter(isCommitted);
    const lastSnapshot = page.at(-1);
    const endTime = lastSnapshot ? getUpdateTime(lastSnapshot) : 0;
    if (endTime > position.store.getState().cursor) {
      position.store.setState({ cursor: endTime });
      // After a failed save the stored cursor stays behind, so the next launch reads the rest again.
      if (isCacheComplete) void position.save();
    }
    if (snapshot.size < SYNC_PAGE_SIZE) statusStore.setState({ isCaughtUp: true });
    else startListening(findResumePoint(page, endTime));
  }

  function startListening(resumePoint?: DocumentSnapshot): void {
    stopListening();
    if (isClosed) return;
    const startTime = Math.max(session.linkedAt, position.store.getState().cursor - OVERLAP_MS);
    unsubscribe = onSnapshot(
      queryChanges(session, resumePoint ?? startTime),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (snapshot.size === SYNC_PAGE_SIZE && !snapshot.metadata.fromCache) stopListening();
        processing = processing.then(() => processSnapshot(snapshot)).catch(handleFailure);
      },
      handleFailure,
    );
  }

  function restartListener(): void {
    stopListening();
    statusStore.setState({ isCaughtUp: false });
    processing = processing.then(() => {
      statusStore.setState({ failureReason: null });
      startListening();
    });
  }

  restartListener();
  session.onClose(() => {
    isClosed = true;
    stopListening();
  });

  return { statusStore, cursorStore: position.store, restartListener };
});
