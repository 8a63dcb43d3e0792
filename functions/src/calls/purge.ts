import { FieldValue } from "firebase-admin/firestore";
import { firestore } from "../core/firebase";
import { queryCallsOf } from "./callDocuments";
import { leaveOtherCalls } from "./participation";

/** Deletes the user's calls with their signals. A group call that is still going on loses the id. */
export async function purgeCallsData(userId: string): Promise<void> {
  await leaveOtherCalls(userId, null, Date.now());
  const snapshot = await queryCallsOf(userId).get();
  const removal = FieldValue.arrayRemove(userId);
  for (const call of snapshot.docs) {
    const isOver = call.get("outcome") !== null;
    await (isOver
      ? firestore.recursiveDelete(call.ref)
      : call.ref.update({ memberIds: removal, ringingIds: removal }));
  }
}
