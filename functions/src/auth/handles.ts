import { checkHandleContract, claimHandleContract } from "@domain/accounts/callables";
import { DEFAULT_PROFILE_FIELDS, DEFAULT_USER_FIELDS } from "@domain/accounts/newUser";
import { createAccountCallable } from "../core/callables";
import { firestore } from "../core/firebase";
import { createRefusal } from "../core/refusal";

/** Firestore refuses document ids of this form. */
const RESERVED_ID_PATTERN = /^__.*__$/;

export const checkHandle = createAccountCallable(
  checkHandleContract,
  async ({ handle }, { account }) => {
    if (RESERVED_ID_PATTERN.test(handle)) return { isAvailable: false };
    const claim = await firestore.doc(`handles/${handle}`).get();
    return { isAvailable: !claim.exists || claim.get("userId") === account.id };
  },
  { allowsSuspended: true },
);

export const claimHandle = createAccountCallable(
  claimHandleContract,
  async ({ faculty, ...userFields }, { account: { id: userId, universityId } }) => {
    const { handle } = userFields;
    await firestore.runTransaction(async (transaction) => {
      const account = await transaction.get(firestore.doc(`accounts/${userId}`));
      const user = await transaction.get(firestore.doc(`users/${userId}`));
      if (user.exists || account.get("status") === "deleted") return;

      const handleReference = firestore.doc(`handles/${handle}`);
      if (RESERVED_ID_PATTERN.test(handle) || (await transaction.get(handleReference)).exists) {
        throw createRefusal("handleTaken", `handle ${handle} is not available`);
      }
      transaction
        .create(handleReference, { userId })
        .create(user.ref, { ...DEFAULT_USER_FIELDS, ...userFields, universityId })
        .set(firestore.doc(`profiles/${userId}`), {
          ...DEFAULT_PROFILE_FIELDS,
          faculty,
          // The daily award can arrive before Onboarding ends.
          tokenBalance: account.get("tokenBalance"),
        });
    });
    return null;
  },
  { allowsSuspended: true },
);
