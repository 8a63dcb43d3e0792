import { parseOptionalDocument } from "@domain/documents";
import { rankingSchema } from "@domain/tokens/ranking";
import { findAccount } from "../core/accounts";
import { deleteMatchingDocuments } from "../core/deleteMatchingDocuments";
import { firestore } from "../core/firebase";
import { rebuildLeaders } from "./scores";

/** Takes the user out of every ranking. */
export async function withdrawTokensData(userId: string): Promise<void> {
  const account = await findAccount(userId);
  if (!account) return;
  const rankings = await firestore
    .collection(`universities/${account.universityId}/rankings`)
    .get();
  await Promise.all(
    rankings.docs.map(async (ranking) => {
      await ranking.ref.collection("scores").doc(userId).delete();
      const leaders = parseOptionalDocument(rankingSchema, ranking)?.leaders;
      if (leaders?.some((leader) => leader.id === userId)) await rebuildLeaders(ranking.ref);
    }),
  );
}

export async function purgeTokensData(userId: string): Promise<void> {
  await withdrawTokensData(userId);
  await deleteMatchingDocuments(firestore.collection("tokenEvents").where("userId", "==", userId));
}
