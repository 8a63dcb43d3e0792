import { FieldPath, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import { onDocumentWritten } from "firebase-functions/firestore";
import { userSchema } from "@domain/accounts/user";
import { parseOptionalDocument } from "@domain/documents";
import { searchUsersContract } from "@domain/friends/callables";
import { listSearchPrefixes, normalizeSearchText, splitSearchWords } from "@domain/friends/search";
import { createAccountCallable } from "../core/callables";
import { firestore } from "../core/firebase";
import { listBlockedEitherWay } from "../core/relationships";

const MAX_RESULT_COUNT = 25;
const MAX_WORD_COUNT = 5;

/**
 * Makes `userSearchEntries/{userId}` match the user as they are now. The prefixes are the keys of a
 * map, because a query can test several map keys but only one array member.
 */
export function syncSearchEntry(userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const entry = firestore.doc(`userSearchEntries/${userId}`);
    const user = parseOptionalDocument(
      userSchema,
      await transaction.get(firestore.doc(`users/${userId}`)),
    );
    if (!user) return void transaction.delete(entry);
    const prefixes = listSearchPrefixes(`${user.displayName} ${user.handle}`);
    transaction.set(entry, {
      universityId: user.universityId,
      handle: user.handle,
      sortName: normalizeSearchText(user.displayName),
      prefixes: Object.fromEntries(prefixes.map((prefix) => [prefix, true])),
    });
  });
}

export const indexUser = onDocumentWritten(
  { document: "users/{userId}", retry: true },
  async ({ data, params }) => {
    const hasChanged = ["displayName", "handle"].some(
      (field) => data?.before.get(field) !== data?.after.get(field),
    );
    if (hasChanged) await syncSearchEntry(params.userId);
  },
);

function queryEntries(universityId: string) {
  return firestore
    .collection("userSearchEntries")
    .where("universityId", "==", universityId)
    .select("sortName")
    .limit(MAX_RESULT_COUNT);
}

async function findByHandle(universityId: string, text: string): Promise<QueryDocumentSnapshot[]> {
  const handle = text.trim().replace(/^@/, "").toLowerCase();
  return (await queryEntries(universityId).where("handle", "==", handle).get()).docs;
}

async function findByPrefixes(
  universityId: string,
  text: string,
): Promise<QueryDocumentSnapshot[]> {
  const words = splitSearchWords(text).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return [];
  const matches = await words
    .reduce(
      (query, word) => query.where(new FieldPath("prefixes", word), "==", true),
      queryEntries(universityId),
    )
    .get();
  return matches.docs.sort((first, second) =>
    first.get("sortName").localeCompare(second.get("sortName")),
  );
}

export const searchUsers = createAccountCallable(
  searchUsersContract,
  async ({ text }, { account }) => {
    const [handleMatches, prefixMatches, blockedIds] = await Promise.all([
      findByHandle(account.universityId, text),
      findByPrefixes(account.universityId, text),
      listBlockedEitherWay(account.id),
    ]);
    const userIds = new Set([...handleMatches, ...prefixMatches].map((entry) => entry.id));
    return { userIds: [...userIds].filter((id) => id !== account.id && !blockedIds.has(id)) };
  },
  { allowsSuspended: true },
);
