import { getPlanConversationId } from "@domain/plans/plan";
import { DAY_MS } from "@domain/time";
import type { Identity } from "@/services/session/identity";
import { createDevFunctionServices } from "../../dev/functions/services";
import { findOrCreateAccount } from "../../functions/src/auth/findOrCreateAccount";
import { findAccount, findUser } from "../../functions/src/core/accounts";
import { firestore } from "../../functions/src/core/firebase";
import { deleteAccount, PURGE_DELAY_MS } from "../../functions/src/deletion/deleteAccount";
import { purgeDeletedAccounts } from "../../functions/src/deletion/purgeAccounts";
import { PURGE_STEPS } from "../../functions/src/deletion/steps";
import {
  authFunctions,
  createPendingTestDevice,
  registerTestDevice,
  signInTestDevice,
} from "../support/authFactories";
import { createTestGroup, readConversation } from "../support/chatFactories";
import { matchRefusal, runCallable } from "../support/clients";
import { createTestCampus, createTestDevice, suspendTestUser } from "../support/factories";
import { createTestPlan } from "../support/planFactories";
import { waitUntil } from "../support/waitUntil";

const services = createDevFunctionServices();

afterEach(() => jest.restoreAllMocks());

function deleteAccountOf(user: Identity) {
  return runCallable(deleteAccount, user, { isConfirmed: true });
}

function runPurge({ universityId }: Identity, purgeServices = services) {
  return purgeDeletedAccounts(purgeServices, universityId, Date.now() + PURGE_DELAY_MS);
}

async function signUpAgain({ email }: Identity) {
  return findAccount((await signInTestDevice(email)).userId);
}

describe("deleteAccount", () => {
  it("refuses a request without the confirmation", async () => {
    const { maya } = await createTestCampus();

    const deletion = runCallable(deleteAccount, maya, {});

    await expect(deletion).rejects.toMatchObject(matchRefusal("invalidInput"));
  });

  it("revokes every device at once", async () => {
    const { maya } = await createTestCampus();
    await createTestDevice(maya);

    await deleteAccountOf(maya);

    const devices = await firestore.collection("devices").where("userId", "==", maya.userId).get();
    expect(devices.docs.map((device) => device.get("revoked"))).toEqual([true, true]);
    expect(await findAccount(maya.userId)).toMatchObject({ activeDeviceIds: [] });
  });

  it("refuses a sign-in that was under way", async () => {
    const { maya } = await createTestCampus();
    const device = await createPendingTestDevice(maya.email);

    await deleteAccountOf(maya);

    await expect(registerTestDevice(device)).rejects.toMatchObject(matchRefusal("signInExpired"));
  });

  it("removes the name that sent messages are shown under", async () => {
    const { maya } = await createTestCampus();

    await deleteAccountOf(maya);

    expect(await findUser(maya.userId)).toBeNull();
  });

  it("frees the handle", async () => {
    const { maya, tomas } = await createTestCampus();

    await deleteAccountOf(maya);

    const result = await runCallable(authFunctions.checkHandle, tomas, { handle: maya.handle });
    expect(result.isAvailable).toBe(true);
  });

  it("cancels a hosted plan and locks its chat", async () => {
    const { maya, tomas } = await createTestCampus();
    const plan = await createTestPlan(maya, { attendeeIds: [tomas.userId] });
    const conversationId = getPlanConversationId(plan.id);
    await waitUntil(() => readConversation(conversationId));

    await deleteAccountOf(maya);

    await waitUntil(async () =>
      expect((await readConversation(conversationId)).isLocked).toBe(true),
    );
  });

  it("hands the user's group to another admin", async () => {
    const { maya, tomas } = await createTestCampus();
    const group = await createTestGroup([maya, tomas]);

    await deleteAccountOf(maya);

    await waitUntil(async () => {
      expect((await readConversation(group.id)).adminIds).toEqual([tomas.userId]);
    });
  });

  it("works before Onboarding", async () => {
    const { maya } = await createTestCampus();
    const newUser = await signInTestDevice(`new.${maya.email}`);

    await deleteAccountOf(newUser);

    expect(await findAccount(newUser.userId)).toMatchObject({ status: "deleted" });
  });
});

describe("signing up again with the same e-mail", () => {
  it("inherits no id, role or tokens", async () => {
    const { maya } = await createTestCampus();
    await firestore.doc(`accounts/${maya.userId}`).update({ role: "moderator", tokenBalance: 40 });
    await deleteAccountOf(maya);

    const account = await signUpAgain(maya);

    expect(account).toMatchObject({ role: "member", status: "active", tokenBalance: 0 });
    expect(account?.id).not.toBe(maya.userId);
  });

  it("is not undone by the purge of the old account", async () => {
    const { maya } = await createTestCampus();
    await deleteAccountOf(maya);
    const newAccount = await signUpAgain(maya);

    await runPurge(maya);

    expect((await signUpAgain(maya))?.id).toBe(newAccount?.id);
  });

  it.each([
    ["temporary", Date.now() + 7 * DAY_MS],
    ["permanent", null],
  ])("inherits a %s suspension, also after the purge", async (_name, suspendedUntil) => {
    const { maya } = await createTestCampus();
    await suspendTestUser(maya, suspendedUntil);
    await deleteAccountOf(maya);
    await runPurge(maya);

    expect(await signUpAgain(maya)).toMatchObject({ status: "suspended", suspendedUntil });
  });

  it("does not inherit a suspension that has ended since", async () => {
    const { maya } = await createTestCampus();
    await suspendTestUser(maya, Date.now() + DAY_MS);
    await deleteAccountOf(maya);

    const { userId } = await findOrCreateAccount(
      maya.email,
      maya.universityId,
      Date.now() + DAY_MS,
    );

    expect(await findAccount(userId)).toMatchObject({ status: "active" });
  });
});

describe("purgeDeletedAccounts", () => {
  const mediaStorage = {
    signUpload: jest.fn(),
    listObjects: () => Promise.reject(new Error("the storage is unreachable")),
    removeObjects: jest.fn(),
  };

  it("leaves an account that is not due", async () => {
    const { maya } = await createTestCampus();
    await deleteAccountOf(maya);

    await purgeDeletedAccounts(services, maya.universityId, Date.now());

    expect(await findAccount(maya.userId)).not.toBeNull();
  });

  it("resumes at the step that failed", async () => {
    const { maya } = await createTestCampus();
    await deleteAccountOf(maya);
    await expect(runPurge(maya, { ...services, mediaStorage })).rejects.toThrow("1 accounts");
    const purgeFeed = jest.spyOn(PURGE_STEPS, "feed");

    await runPurge(maya);

    expect(purgeFeed).not.toHaveBeenCalled();
    expect(await findAccount(maya.userId)).toBeNull();
  });

  it("goes on to the next account after a failure", async () => {
    const { maya, tomas } = await createTestCampus();
    await deleteAccountOf(maya);
    await deleteAccountOf(tomas);
    jest.spyOn(PURGE_STEPS, "feed").mockRejectedValueOnce(new Error("deadline exceeded"));

    await expect(runPurge(maya)).rejects.toThrow("1 accounts");

    expect(await findAccount(tomas.userId)).toBeNull();
  });
});
