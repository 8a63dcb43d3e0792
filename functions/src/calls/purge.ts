import { FieldValue } from "firebase-admin/firestore";
import { firestore } from "../core/firebase";
import { latestCalls, queryCallsOf } from "./callDocuments";
import { leaveOtherCalls } from "./participation";

/** Deletes the user's calls with their signals. A group call that is still going on loses the id. */
export async function purgeCallsData(userId: string): Promise<void> {
  await leaveOtherCalls(userId, null, Date.now());
  const snapshot = await queryCallsOf(userId).get();
  const removal = FieldValue.arrayRemove(userId);
  for (const call of snapshot.docs) {
    if (call.get("outcome") === null) {
      await call.ref.update({ memberIds: removal, ringingIds: removal });
      continue;
    }
    const pointer = await latestCalls.doc(call.get("conversationId")).get();
    if (pointer.get("callId") === call.id) await pointer.ref.delete();
    await firestore.recursiveDelete(call.ref);
  }
}
