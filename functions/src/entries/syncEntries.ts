import { isDeepStrictEqual } from "node:util";
import type { DocumentReference, DocumentSnapshot } from "firebase-admin/firestore";
import { firestore } from "../core/firebase";
import { listFriendIds } from "../core/relationships";
import {
  createEntryFields,
  findListing,
  getEntryReference,
  type EntryKind,
  type Listing,
} from "./entryKind";

async function listAudienceKeys({ audience, ownerId, universityId }: Listing): Promise<string[]> {
  return audience === "university" ? [universityId] : [ownerId, ...(await listFriendIds(ownerId))];
}

/**
 * Publishes, updates or removes the entries of `target`. It reads the target's current state, so
 * repeated and reordered calls give the same result.
 */
export async function syncEntries(kind: EntryKind, target: DocumentReference): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const listing = findListing(kind, await transaction.get(target));
    // The lock on the target suffices: every concurrent call writes entries for the same version.
    // Entries are read before friends, so that one backfilled meanwhile is never taken for stale.
    const entries = await kind.getEntryCollection(target).where("targetId", "==", target.id).get();
    const audienceKeys = new Set(listing ? await listAudienceKeys(listing) : []);

    for (const entry of entries.docs) {
      if (!audienceKeys.has(entry.get("audienceKey"))) transaction.delete(entry.ref);
    }
    if (!listing) return;
    for (const audienceKey of audienceKeys) {
      transaction.set(
        getEntryReference(kind, target, audienceKey),
        createEntryFields(target.id, listing, audienceKey),
      );
    }
  });
}

/** False for a write that no entry reflects, such as a new count or an edited text. */
export function hasListingChanged(
  kind: EntryKind,
  { before, after }: { before: DocumentSnapshot; after: DocumentSnapshot },
): boolean {
  return !isDeepStrictEqual(findListing(kind, before), findListing(kind, after));
}
