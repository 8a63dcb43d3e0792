import { firestore } from "../core/firebase";
import { getQuotaReference } from "./quota";
import { getTurnCollection } from "./turns";

export async function purgeAssistantData(userId: string): Promise<void> {
  await firestore.recursiveDelete(getTurnCollection(userId));
  await getQuotaReference(userId).delete();
}
