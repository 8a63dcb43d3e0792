import type { Query } from "firebase-admin/firestore";

/** Subcollections of the matches are not deleted. */
export async function deleteMatchingDocuments(query: Query): Promise<void> {
  const matches = await query.select().get();
  await Promise.all(matches.docs.map((match) => match.ref.delete()));
}
