import {
  collection,
  collectionGroup,
  doc,
  query,
  setDoc,
  Timestamp,
  where,
} from "firebase/firestore";
import {
  EMPTY_WATERMARKS,
  mergeWatermarks,
  receiptSchema,
  type Receipt,
  type Watermarks,
} from "@domain/chats/receipt";
import { listenToQuery } from "@/services/firebase/listeners";
import { createRemoteQuery, type RemoteValue } from "@/services/session/remoteValue";
import { defineSessionSingleton, type Session } from "@/services/session/session";
import { getSummaries, updateSummaries } from "./summaries";
import { applyOwnReceipt, applyPeerReceipts } from "./summary";

function createRemoteReceipts(session: Session, conversationId: string): RemoteValue<Receipt[]> {
  const receipts = collection(session.firestore, "conversations", conversationId, "receipts");
  const remoteReceipts = createRemoteQuery(session, receipts.path, receipts, receiptSchema);
  remoteReceipts.store.subscribe(({ value = [] }) => {
    const peerReceipts = value.filter(({ userId }) => userId !== session.userId);
    void updateSummaries(session, [conversationId], (summary) =>
      applyPeerReceipts(summary, peerReceipts),
    );
  });
  return remoteReceipts;
}

const getReceiptLists = defineSessionSingleton(() => new Map<string, RemoteValue<Receipt[]>>());

/** Every member's receipt. While retained it costs one read for each receipt that changes. */
export function getRemoteReceipts(session: Session, conversationId: string) {
  const lists = getReceiptLists(session);
  const receipts = lists.get(conversationId) ?? createRemoteReceipts(session, conversationId);
  lists.set(conversationId, receipts);
  return receipts;
}

function writeReceipt(session: Session, conversationId: string, watermarks: Watermarks) {
  const { firestore, userId } = session;
  return setDoc(doc(firestore, "conversations", conversationId, "receipts", userId), {
    conversationId,
    userId,
    deliveredAt: Timestamp.fromMillis(watermarks.deliveredAt),
    readAt: Timestamp.fromMillis(watermarks.readAt),
  });
}

/**
 * Keeps this device's watermarks and the user's stored receipts equal, in both directions. That
 * reports delivery for closed chats, sends what was read offline, and follows the other devices.
 */
export const getReceiptSync = defineSessionSingleton((session) => {
  const summaries = getSummaries(session);
  const attemptedWatermarks = new Map<string, Watermarks>();
  const writingIds = new Set<string>();
  let storedReceipts: Map<string, Receipt> | undefined;
  let unsubscribe: (() => void) | undefined;

  async function reportWatermarks(conversationId: string, watermarks: Watermarks): Promise<void> {
    attemptedWatermarks.set(conversationId, watermarks);
    writingIds.add(conversationId);
    // A denial means that another device is ahead or that the user has left. Neither needs a retry.
    await writeReceipt(session, conversationId, watermarks).catch(() => undefined);
    writingIds.delete(conversationId);
    reportChanges();
  }

  function reportChanges(): void {
    if (!storedReceipts) return;
    for (const [id, { ownWatermarks }] of Object.entries(summaries.store.getState().summaries)) {
      const stored = storedReceipts.get(id) ?? EMPTY_WATERMARKS;
      const watermarks = mergeWatermarks(stored, ownWatermarks);
      const isNew = watermarks !== stored && attemptedWatermarks.get(id) !== ownWatermarks;
      if (isNew && !writingIds.has(id)) void reportWatermarks(id, ownWatermarks);
    }
  }

  async function handleReceipts(receipts: Receipt[]): Promise<void> {
    const receiptsById = new Map(receipts.map((receipt) => [receipt.conversationId, receipt]));
    storedReceipts = receiptsById;
    await updateSummaries(session, [...receiptsById.keys()], (summary, id) =>
      applyOwnReceipt(summary, receiptsById.get(id) ?? {}),
    );
    reportChanges();
  }

  function stopListening(): void {
    unsubscribe?.();
    storedReceipts = undefined;
  }

  function restartListener(): void {
    stopListening();
    const receipts = collectionGroup(session.firestore, "receipts");
    unsubscribe = listenToQuery(
      query(receipts, where("userId", "==", session.userId)),
      receiptSchema,
      { onValue: (value) => void handleReceipts(value), onFailure: stopListening },
    );
  }

  restartListener();
  summaries.store.subscribe(reportChanges);
  session.onClose(stopListening);
  return { restartListener };
});
