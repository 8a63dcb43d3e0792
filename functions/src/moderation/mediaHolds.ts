import { FieldValue } from "firebase-admin/firestore";
import { firestore } from "../core/firebase";

/**
 * Returns the `keys` that may leave the media store now. The rest belong to the preview of an
 * open report about `ownerId`: they are noted on it, and removed when it is resolved.
 */
export function excludeHeldMediaKeys(ownerId: string, keys: string[]): Promise<string[]> {
  return firestore.runTransaction(async (transaction) => {
    const evidence = await transaction.get(
      firestore.collection("reportEvidence").where("authorId", "==", ownerId).select("mediaKeys"),
    );
    const heldKeys = new Set<string>();
    for (const snapshot of evidence.docs) {
      const mediaKeys: string[] = snapshot.get("mediaKeys");
      const matchingKeys = mediaKeys.filter((key) => keys.includes(key));
      if (matchingKeys.length === 0) continue;
      transaction.update(snapshot.ref, {
        deletedMediaKeys: FieldValue.arrayUnion(...matchingKeys),
      });
      matchingKeys.forEach((key) => heldKeys.add(key));
    }
    return keys.filter((key) => !heldKeys.has(key));
  });
}
