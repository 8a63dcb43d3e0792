import { createHmac, randomInt } from "node:crypto";
import { Timestamp, type Transaction } from "firebase-admin/firestore";
import { z } from "zod";
import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  LOCK_DURATION_MS,
  MAX_WRONG_CODE_COUNT,
} from "@domain/auth/signIn";
import { parseOptionalDocument } from "@domain/documents";
import { DAY_MS } from "@domain/time";
import { firestore } from "../core/firebase";
import { createRefusal } from "../core/refusal";
import { hashEmail } from "./emailAddresses";

/** How long wrong guesses are remembered after the last request or guess. */
const STATE_RETENTION_MS = DAY_MS;

/** `signInCodes/{emailHash}`. Times are epoch milliseconds. */
const codeStateSchema = z.object({
  codeHash: z.string().nullable(),
  codeValidUntil: z.number(),
  wrongCodeCount: z.int(),
  lockedUntil: z.number(),
});
type CodeState = z.infer<typeof codeStateSchema>;

const INITIAL_STATE: CodeState = {
  codeHash: null,
  codeValidUntil: 0,
  wrongCodeCount: 0,
  lockedUntil: 0,
};

interface CodeContext {
  email: string;
  secret: string;
  now: number;
}

export function getSignInCodeReference(emailHash: string) {
  return firestore.doc(`signInCodes/${emailHash}`);
}

/** Keyed, because a million candidates would reverse a plain hash at once. */
function hashCode(code: string, { email, secret }: CodeContext): string {
  return createHmac("sha256", secret).update(`${email}:${code}`).digest("hex");
}

function createLockRefusal(lockedUntil: number) {
  return createRefusal("locked", `email is locked until ${new Date(lockedUntil).toISOString()}`);
}

async function readUnlockedState(transaction: Transaction, { email, now }: CodeContext) {
  const snapshot = await transaction.get(getSignInCodeReference(hashEmail(email)));
  const state = parseOptionalDocument(codeStateSchema, snapshot) ?? INITIAL_STATE;
  if (state.lockedUntil > now) throw createLockRefusal(state.lockedUntil);
  return state;
}

function writeState(transaction: Transaction, state: CodeState, { email, now }: CodeContext): void {
  const expiresAt = Timestamp.fromMillis(now + STATE_RETENTION_MS);
  transaction.set(getSignInCodeReference(hashEmail(email)), { ...state, expiresAt });
}

/** Returns a new code that replaces the previous one. The count of wrong guesses carries over. */
export async function issueCode(context: CodeContext): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
  const codeHash = hashCode(code, context);
  const codeValidUntil = context.now + CODE_LIFETIME_MS;
  await firestore.runTransaction(async (transaction) => {
    const state = await readUnlockedState(transaction, context);
    writeState(transaction, { ...state, codeHash, codeValidUntil }, context);
  });
  return code;
}

/** Resolves once for the right code, and refuses everything else. */
export async function consumeCode(code: string, context: CodeContext): Promise<void> {
  // A wrong guess returns its refusal: throwing would roll back the count.
  const refusal = await firestore.runTransaction(async (transaction) => {
    const state = await readUnlockedState(transaction, context);
    if (state.codeHash === null || state.codeValidUntil <= context.now) {
      return createRefusal("codeExpired", "email has no unexpired code");
    }
    if (state.codeHash === hashCode(code, context)) {
      transaction.delete(getSignInCodeReference(hashEmail(context.email)));
      return null;
    }
    const wrongCodeCount = state.wrongCodeCount + 1;
    if (wrongCodeCount < MAX_WRONG_CODE_COUNT) {
      writeState(transaction, { ...state, wrongCodeCount }, context);
      return createRefusal("wrongCode", `wrong code ${wrongCodeCount} of ${MAX_WRONG_CODE_COUNT}`);
    }
    const lockedUntil = context.now + LOCK_DURATION_MS;
    writeState(transaction, { ...INITIAL_STATE, lockedUntil }, context);
    return createLockRefusal(lockedUntil);
  });
  if (refusal) throw refusal;
}
