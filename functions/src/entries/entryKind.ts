import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Timestamp,
} from "firebase-admin/firestore";
import type { Audience } from "@domain/schemas";

// Rules are not filters, so no query can return "every post that I may read". A list queries
// entries instead, which name only a target and who may list it, and then gets each target.

/** Who may list a target, and where it sorts. */
export interface Listing {
  ownerId: string;
  universityId: string;
  audience: Audience;
  sortAt: Timestamp;
  /** Copied into each entry for queries to filter on. Blocked users can read them too. */
  filters?: Record<string, string | boolean>;
}

/** One kind of listed document: posts, plans or comments. */
export interface EntryKind {
  getEntryCollection(target: DocumentReference): CollectionReference;
  /** Called for an existing target. Null means that it belongs in no list. */
  describeListing(target: DocumentSnapshot): Listing | null;
}

export function findListing(kind: EntryKind, target: DocumentSnapshot): Listing | null {
  return target.exists ? kind.describeListing(target) : null;
}

/** `audienceKey` is a university's id or one user's id. */
export function getEntryReference(kind: EntryKind, target: DocumentReference, audienceKey: string) {
  return kind.getEntryCollection(target).doc(`${target.id}:${audienceKey}`);
}

export function createEntryFields(targetId: string, listing: Listing, audienceKey: string) {
  return { ...listing.filters, targetId, audienceKey, sortAt: listing.sortAt };
}
