import type { Query } from "firebase-admin/firestore";
import { onDocumentWritten } from "firebase-functions/firestore";
import { parseDocument } from "@domain/documents";
import { friendshipSchema } from "@domain/friends/relationship";
import { firestore } from "../core/firebase";
import { getFriendshipReference } from "../core/relationships";
import { createEntryFields, findListing, getEntryReference, type EntryKind } from "./entryKind";

/** Gives `viewerId` an entry for each of `targets` if the two are friends now, and none otherwise. */
async function syncViewerEntries(
  kind: EntryKind,
  targets: Query,
  ownerId: string,
  viewerId: string,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const friendship = await transaction.get(getFriendshipReference(ownerId, viewerId));
    const isFriend = friendship.get("state") === "accepted";
    for (const target of (await transaction.get(targets)).docs) {
      const entry = getEntryReference(kind, target.ref, viewerId);
      const listing = isFriend ? findListing(kind, target) : null;
      if (listing) transaction.set(entry, createEntryFields(target.id, listing, viewerId));
      else transaction.delete(entry);
    }
  });
}

/** Backfills the entries of friends-only targets when a friendship starts, and removes them when it ends. */
export function createFriendshipTrigger(
  kind: EntryKind,
  queryFriendsOnlyTargets: (ownerId: string) => Query,
) {
  return onDocumentWritten({ document: "friendships/{pairId}", retry: true }, async ({ data }) => {
    const acceptedVersion = [data?.before, data?.after].find(
      (version) => version?.get("state") === "accepted",
    );
    if (!acceptedVersion) return;
    const { userA, userB } = parseDocument(friendshipSchema, acceptedVersion);
    await syncViewerEntries(kind, queryFriendsOnlyTargets(userA), userA, userB);
    await syncViewerEntries(kind, queryFriendsOnlyTargets(userB), userB, userA);
  });
}
