import { getFailureReason } from "@/services/firebase/failureReason";
import type { Identity } from "@/services/session/identity";
import { findUser } from "../../functions/src/core/accounts";
import { firestore } from "../../functions/src/core/firebase";
import { authFunctions, createTestEmail, signInTestDevice } from "../support/authFactories";
import { matchRefusal, runCallable } from "../support/clients";
import { createTestCampus, createTestId, createTestUniversity } from "../support/factories";

async function createNewAccount() {
  return signInTestDevice(createTestEmail(await createTestUniversity()));
}

function claimHandle(account: Identity, details: object) {
  const defaults = { displayName: "Finn Murphy", handle: createTestId(), faculty: "Geography" };
  const input = { ...defaults, language: "fr", ...details };
  return runCallable(authFunctions.claimHandle, account, input);
}

async function isHandleAvailable(handle: string) {
  const account = await createNewAccount();
  return (await runCallable(authFunctions.checkHandle, account, { handle })).isAvailable;
}

describe("checkHandle", () => {
  it("reports an unused handle as available", async () => {
    expect(await isHandleAvailable(createTestId())).toBe(true);
  });

  it("reports a handle from any university as taken, in any case", async () => {
    const { maya } = await createTestCampus();

    expect(await isHandleAvailable(maya.handle.toUpperCase())).toBe(false);
  });

  it("reports a handle that Firestore reserves as taken", async () => {
    expect(await isHandleAvailable("__maya__")).toBe(false);
  });
});

describe("claimHandle", () => {
  it("creates the user in the account's university", async () => {
    const account = await createNewAccount();
    const handle = createTestId();

    await claimHandle(account, { handle, displayName: " <b>Finn</b> {{name}} " });

    expect(await findUser(account.userId)).toMatchObject({
      handle,
      displayName: "<b>Finn</b> {{name}}",
      universityId: account.universityId,
      language: "fr",
    });
  });

  it("creates the profile with the tokens that were earned before", async () => {
    const account = await createNewAccount();
    await firestore.doc(`accounts/${account.userId}`).update({ tokenBalance: 1 });

    await claimHandle(account, {});

    const profile = await firestore.doc(`profiles/${account.userId}`).get();
    expect(profile.data()).toMatchObject({ faculty: "Geography", tokenBalance: 1 });
  });

  it("gives a handle to one of three parallel claims", async () => {
    const accounts = await Promise.all([1, 2, 3].map(createNewAccount));
    const handle = createTestId();

    const results = await Promise.all(
      accounts.map((account) => claimHandle(account, { handle }).catch(getFailureReason)),
    );

    expect(results.sort()).toEqual(["handleTaken", "handleTaken", null]);
  });

  it("changes nothing for a user who has a handle", async () => {
    const { maya } = await createTestCampus();

    await claimHandle(maya, {});

    expect(await findUser(maya.userId)).toMatchObject({ handle: maya.handle });
  });

  it("refuses a handle that Firestore reserves", async () => {
    const claim = claimHandle(await createNewAccount(), { handle: "__maya__" });

    await expect(claim).rejects.toMatchObject(matchRefusal("handleTaken"));
  });

  it.each([{ displayName: "Finn\nMurphy" }, { handle: "fi" }, { faculty: "a".repeat(61) }])(
    "refuses %j",
    async (details) => {
      const claim = claimHandle(await createNewAccount(), details);

      await expect(claim).rejects.toMatchObject(matchRefusal("invalidInput"));
    },
  );
});
