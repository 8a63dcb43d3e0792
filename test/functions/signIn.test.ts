import { signInWithCustomToken } from "firebase/auth";
import { doc, getDoc } from "firebase/firestore";
import { logger } from "firebase-functions";
import { checkHandleContract } from "@domain/accounts/callables";
import { CODE_LIFETIME_MS, LOCK_DURATION_MS, MAX_WRONG_CODE_COUNT } from "@domain/auth/signIn";
import { callFunction } from "@/services/firebase/callFunction";
import { getFailureReason } from "@/services/firebase/failureReason";
import { listMailSubjects, readLatestCode } from "../../dev/accounts/inbox";
import { createDevFunctionServices } from "../../dev/functions/services";
import { createAuthFunctions } from "../../functions/src/auth";
import { hashEmail } from "../../functions/src/auth/emailAddresses";
import {
  consumeCode,
  getSignInCodeReference,
  issueCode,
} from "../../functions/src/auth/signInCodes";
import { findAccount } from "../../functions/src/core/accounts";
import {
  authFunctions,
  createTestEmail,
  createWrongCode,
  issueTestCode,
} from "../support/authFactories";
import { createTestServices, matchRefusal, runCallable } from "../support/clients";
import { createTestUniversity, createTestUser } from "../support/factories";

afterEach(() => jest.restoreAllMocks());

function requestCode(email: string, language = "en") {
  return runCallable(authFunctions.requestCode, null, { email, language });
}

function verifyCode(email: string, code: string) {
  return runCallable(authFunctions.verifyCode, null, { email, code });
}

async function createEmail() {
  return createTestEmail(await createTestUniversity());
}

async function submitWrongCodes(email: string, code: string, attemptCount: number) {
  const reasons = [];
  for (let index = 0; index < attemptCount; index += 1) {
    reasons.push(await verifyCode(email, createWrongCode(code)).catch(getFailureReason));
  }
  return reasons;
}

describe("requestCode", () => {
  it("mails a code that verifyCode accepts", async () => {
    const email = await createEmail();

    await requestCode(email);

    const grant = await verifyCode(email, await readLatestCode(email));
    expect(grant.needsOnboarding).toBe(true);
  });

  it("writes the mail in the requested language", async () => {
    const email = await createEmail();

    await requestCode(email, "es");

    expect(await listMailSubjects(email)).toEqual([expect.stringContaining("es tu código")]);
  });

  it("mails the address without its +tag", async () => {
    const email = await createEmail();

    await requestCode(email.replace("@", "+news@"));

    expect(await listMailSubjects(email)).toHaveLength(1);
  });

  it("stores neither the code nor the address", async () => {
    const email = await createEmail();

    await requestCode(email);

    const state = await getSignInCodeReference(hashEmail(email)).get();
    expect(Object.values(state.data() ?? {})).not.toContain(await readLatestCode(email));
    expect(JSON.stringify(state.data())).not.toContain("@");
  });

  it.each([
    ["a longer domain", (email: string) => `${email}.other.example`],
    ["a subdomain", (email: string) => email.replace("@", "@mail.")],
  ])("refuses %s of a supported one, and sends no mail", async (_name, changeEmail) => {
    const email = changeEmail(await createEmail());

    await expect(requestCode(email)).rejects.toMatchObject(matchRefusal("unsupported"));

    expect(await listMailSubjects(email)).toEqual([]);
  });

  it("refuses a malformed address", async () => {
    await expect(requestCode("maya")).rejects.toMatchObject(matchRefusal("invalidInput"));
  });

  it("refuses repeated requests for one address", async () => {
    const email = await createEmail();

    // Twice the limit and one, because a new window can begin between two requests.
    const results = [];
    for (let index = 0; index < 11; index += 1) {
      results.push(await requestCode(email).catch(getFailureReason));
    }

    expect(results).toContain("rateLimited");
  });

  it("refuses with unavailable when the mail cannot be sent", async () => {
    jest.spyOn(logger, "error").mockImplementation();
    const mailer = { send: () => Promise.reject(new Error("554 transaction failed")) };
    const functions = createAuthFunctions({ ...createDevFunctionServices(), mailer });

    const request = runCallable(functions.requestCode, null, { email: await createEmail() });

    await expect(request).rejects.toMatchObject(matchRefusal("unavailable"));
  });
});

describe("verifyCode", () => {
  it("creates a member of the address's university, with no underscore in the id", async () => {
    const university = await createTestUniversity();
    const email = createTestEmail(university);

    const { userId } = await verifyCode(email, await issueTestCode(email));

    expect(await findAccount(userId)).toMatchObject({
      id: expect.stringMatching(/^[A-Za-z0-9]+$/),
      universityId: university.id,
      role: "member",
      status: "active",
    });
  });

  it("returns the existing account of an onboarded user", async () => {
    const { email, userId } = await createTestUser(await createTestUniversity());

    const grant = await verifyCode(email, await issueTestCode(email));

    expect(grant).toMatchObject({ userId, needsOnboarding: false });
  });

  it("accepts a code once", async () => {
    const email = await createEmail();
    const code = await issueTestCode(email);
    await verifyCode(email, code);

    await expect(verifyCode(email, code)).rejects.toMatchObject(matchRefusal("codeExpired"));
  });

  it("refuses a code after 10 minutes", async () => {
    const email = await createEmail();
    const code = await issueTestCode(email, Date.now() - CODE_LIFETIME_MS);

    await expect(verifyCode(email, code)).rejects.toMatchObject(matchRefusal("codeExpired"));
  });

  it("refuses a code that was hashed under another secret", async () => {
    const email = await createEmail();
    const code = await issueTestCode(email);
    const functions = createAuthFunctions({
      ...createDevFunctionServices(),
      signInSecret: "other",
    });

    const verification = runCallable(functions.verifyCode, null, { email, code });

    await expect(verification).rejects.toMatchObject(matchRefusal("wrongCode"));
  });
});

describe("the lock", () => {
  async function createLockedEmail() {
    const email = await createEmail();
    const code = await issueTestCode(email);
    await submitWrongCodes(email, code, MAX_WRONG_CODE_COUNT);
    return { email, code };
  }

  it("counts four wrong codes from before a new code was requested", async () => {
    const email = await createEmail();
    await submitWrongCodes(email, await issueTestCode(email), 4);
    await requestCode(email);

    expect(await submitWrongCodes(email, await readLatestCode(email), 1)).toEqual(["locked"]);
  });

  it("refuses the right code", async () => {
    const { email, code } = await createLockedEmail();

    await expect(verifyCode(email, code)).rejects.toMatchObject(matchRefusal("locked"));
  });

  it("refuses a new code until just before 15 minutes", async () => {
    const lockTime = Date.now();
    const { email } = await createLockedEmail();

    const code = issueTestCode(email, lockTime + LOCK_DURATION_MS - 1);

    await expect(code).rejects.toMatchObject(matchRefusal("locked"));
  });

  it("ends after 15 minutes", async () => {
    const { email } = await createLockedEmail();
    const context = { email, secret: "secret", now: Date.now() + LOCK_DURATION_MS };

    const code = await issueCode(context);

    await expect(consumeCode(code, context)).resolves.toBeUndefined();
  });

  it("allows no more guesses when they arrive in parallel", async () => {
    const email = await createEmail();
    const wrongCode = createWrongCode(await issueTestCode(email));

    const reasons = await Promise.all(
      Array.from({ length: 8 }, () => verifyCode(email, wrongCode).catch(getFailureReason)),
    );

    expect(reasons.sort()).toEqual([...Array(4).fill("locked"), ...Array(4).fill("wrongCode")]);
  });
});

describe("a token that verifyCode did not issue", () => {
  async function signInWithoutDeviceClaim() {
    const { userId } = await createTestUser(await createTestUniversity());
    const { firebase } = createTestServices();
    await signInWithCustomToken(firebase.auth, JSON.stringify({ uid: userId }));
    return { firebase, userId };
  }

  it("cannot read its own account", async () => {
    const { firebase, userId } = await signInWithoutDeviceClaim();

    const account = getDoc(doc(firebase.firestore, "accounts", userId));

    await expect(account).rejects.toMatchObject({ code: "permission-denied" });
  });

  it("cannot call a Function", async () => {
    const { firebase } = await signInWithoutDeviceClaim();

    const call = callFunction(firebase, checkHandleContract, { handle: "maya" });

    await expect(call).rejects.toMatchObject(matchRefusal("signedOut"));
  });
});
