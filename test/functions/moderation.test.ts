import { accountSchema } from "@domain/accounts/account";
import { getMessagePath } from "@domain/chats/message";
import { parseDocument } from "@domain/documents";
import type { Decision } from "@domain/moderation/decision";
import type { ReportTarget } from "@domain/moderation/report";
import { DAY_MS, MINUTE_MS } from "@domain/time";
import { getBackendAddress } from "../../dev/backend/environment";
import { createDiskMediaStorage } from "../../dev/media/diskMediaStorage";
import { firestore } from "../../functions/src/core/firebase";
import { removeMedia } from "../../functions/src/media/removeMedia";
import { collectEvidence } from "../../functions/src/moderation/collectEvidence";
import { createResolveReports } from "../../functions/src/moderation/resolveReports";
import { restoreSuspendedAccounts } from "../../functions/src/moderation/suspensions";
import { createTestConversation, createTestMessage } from "../support/chatFactories";
import { matchRefusal, runCallable } from "../support/clients";
import { createTestUser, suspendTestUser, type TestUser } from "../support/factories";
import { createTestComment, createTestPost } from "../support/feedFactories";
import { isMediaStored, uploadTestPhoto } from "../support/mediaFactories";
import {
  createModeratedCampus,
  createTarget,
  createTestReport,
  readContentKey,
  readField,
} from "../support/peopleFactories";
import { createTestPlan } from "../support/planFactories";
import { waitUntil } from "../support/waitUntil";

const services = { mediaStorage: createDiskMediaStorage(getBackendAddress()) };
const resolveReports = createResolveReports(services);

function submitDecision(moderator: TestUser, target: ReportTarget, decision: Decision) {
  return runCallable(resolveReports, moderator, { ...target, decision });
}

async function readAccount({ userId }: TestUser) {
  return parseDocument(accountSchema, await firestore.doc(`accounts/${userId}`).get());
}

/** Tomás has a post that Maya has reported. */
async function createReportedPost(postOptions = {}) {
  const campus = await createModeratedCampus();
  const post = await createTestPost(campus.tomas, { text: "Buy my essays", ...postOptions });
  const target = createTarget("post", post.id);
  const reportId = await createTestReport(campus.maya, target, { reason: "harassment" });
  return { ...campus, target, reportId, postPath: `posts/${post.id}` };
}

async function createPostWithThreeReports(postOptions = {}) {
  const reported = await createReportedPost(postOptions);
  const reporters = [reported.priya, await createTestUser(reported.university)];
  await Promise.all(reporters.map((reporter) => createTestReport(reporter, reported.target)));
  return reported;
}

/** Tomás has sent Maya a message. */
async function createMessageTarget() {
  const campus = await createModeratedCampus();
  const conversation = await createTestConversation([campus.tomas, campus.maya]);
  const messageId = await createTestMessage(conversation, campus.tomas, "Pay up or else");
  const target = createTarget("message", messageId, conversation.id);
  return { ...campus, conversation, target, contentKey: await readContentKey(campus.maya, target) };
}

describe("a report", () => {
  it("keeps its preview when the post is edited and deleted", async () => {
    const { reportId, postPath } = await createReportedPost();

    await firestore.doc(postPath).update({ text: "Have a nice day" });
    await collectEvidence(reportId);
    await firestore.doc(postPath).delete();

    expect(await readField(`reportEvidence/${reportId}`, "preview.text")).toBe("Buy my essays");
  });

  it("shows the text that the server decrypted from a message", async () => {
    const { maya, target, contentKey } = await createMessageTarget();

    const reportId = await createTestReport(maya, target, { contentKey });

    expect(await readField(`reportEvidence/${reportId}`, "preview.text")).toBe("Pay up or else");
  });

  it("does not keep a message's content key", async () => {
    const { maya, target, contentKey } = await createMessageTarget();

    const reportId = await createTestReport(maya, target, { contentKey });

    expect(await readField(`reports/${reportId}`, "contentKey")).toBeNull();
  });

  it("is dismissed when its key does not open the message", async () => {
    const { maya, target } = await createMessageTarget();

    const reportId = await createTestReport(maya, target, { contentKey: `${"A".repeat(43)}=` });

    expect(await readField(`reports/${reportId}`, "state")).toBe("dismissed");
  });

  it("holds removed media until it is resolved", async () => {
    const { maya, tomas, ruth } = await createModeratedCampus();
    const photo = await uploadTestPhoto(tomas);
    const target = createTarget("post", (await createTestPost(tomas, { media: [photo] })).id);
    await createTestReport(maya, target);

    await removeMedia(services, tomas.userId, [photo]);
    expect(await isMediaStored(photo)).toBe(true);

    await submitDecision(ruth, target, "dismiss");
    await waitUntil(async () => expect(await isMediaStored(photo)).toBe(false));
  });
});

describe("auto-hide", () => {
  it("leaves a post with two reports visible", async () => {
    const { priya, target, postPath } = await createReportedPost();

    await createTestReport(priya, target);

    expect(await readField(postPath, "hidden")).toBe(false);
  });

  it("hides a post at three reports", async () => {
    const { postPath } = await createPostWithThreeReports();

    expect(await readField(postPath, "hidden")).toBe(true);
  });

  it("is undone by a dismissal", async () => {
    const { ruth, target, postPath } = await createPostWithThreeReports();

    await submitDecision(ruth, target, "dismiss");

    expect(await readField(postPath, "hidden")).toBe(false);
  });

  it("does not let a dismissal restore a post that a moderator hid", async () => {
    const { ruth, target, postPath } = await createPostWithThreeReports({ hidden: true });

    await submitDecision(ruth, target, "dismiss");

    expect(await readField(postPath, "hidden")).toBe(true);
  });
});

describe("resolveReports", () => {
  it("refuses a member", async () => {
    const { priya, target } = await createReportedPost();

    await expect(submitDecision(priya, target, "hide")).rejects.toMatchObject(
      matchRefusal("forbidden"),
    );
  });

  it("refuses another university's moderator", async () => {
    const { target } = await createReportedPost();
    const { ruth } = await createModeratedCampus();

    await expect(submitDecision(ruth, target, "hide")).rejects.toMatchObject(
      matchRefusal("notFound"),
    );
  });

  it("refuses a moderator the reports about themself", async () => {
    const { maya, ruth } = await createModeratedCampus();
    const target = createTarget("user", ruth.userId);
    await createTestReport(maya, target);

    await expect(submitDecision(ruth, target, "dismiss")).rejects.toMatchObject(
      matchRefusal("notFound"),
    );
  });

  it("refuses a second decision on the same reports", async () => {
    const { ruth, target } = await createReportedPost();
    await submitDecision(ruth, target, "dismiss");

    await expect(submitDecision(ruth, target, "hide")).rejects.toMatchObject(
      matchRefusal("notFound"),
    );
  });

  it("marks the report as actioned", async () => {
    const { ruth, target, reportId } = await createReportedPost();

    await submitDecision(ruth, target, "hide");

    expect(await readField(`reports/${reportId}`, "state")).toBe("actioned");
  });

  it("records who decided what", async () => {
    const { university, ruth, tomas, target } = await createReportedPost();

    await submitDecision(ruth, target, "hide");

    const actions = firestore.collection("moderationActions");
    const { docs } = await actions.where("universityId", "==", university.id).get();
    expect(docs.map((action) => action.data())).toMatchObject([
      { ...target, decision: "hide", moderatorId: ruth.userId, authorId: tomas.userId },
    ]);
  });

  it("hides a comment", async () => {
    const { maya, tomas, ruth } = await createModeratedCampus();
    const post = await createTestPost(maya);
    const target = createTarget("comment", (await createTestComment(tomas, post.id)).id, post.id);
    await createTestReport(maya, target);

    await submitDecision(ruth, target, "hide");

    expect(await readField(`posts/${post.id}/comments/${target.targetId}`, "hidden")).toBe(true);
  });

  it("hides a plan", async () => {
    const { maya, tomas, ruth } = await createModeratedCampus();
    const target = createTarget("plan", (await createTestPlan(tomas)).id);
    await createTestReport(maya, target);

    await submitDecision(ruth, target, "hide");

    expect(await readField(`plans/${target.targetId}`, "hidden")).toBe(true);
  });

  it("erases a message", async () => {
    const { maya, ruth, target, contentKey } = await createMessageTarget();
    await createTestReport(maya, target, { contentKey });

    await submitDecision(ruth, target, "hide");

    expect(await readField(getMessagePath(target.parentId, target.targetId), "kind")).toBe(
      "deleted",
    );
  });

  it("clears a profile", async () => {
    const { maya, tomas, ruth } = await createModeratedCampus();
    await firestore.doc(`profiles/${tomas.userId}`).update({ headline: "Essays for sale" });
    const target = createTarget("user", tomas.userId);
    await createTestReport(maya, target);

    await submitDecision(ruth, target, "hide");

    expect(await readField(`profiles/${tomas.userId}`, "headline")).toBe("");
  });
});

describe("a suspension", () => {
  it("lasts seven days and carries the reported reason", async () => {
    const { ruth, tomas, target } = await createReportedPost();

    await submitDecision(ruth, target, "suspendForWeek");

    const account = await readAccount(tomas);
    expect(account).toMatchObject({ status: "suspended", suspensionReason: "harassment" });
    expect(Math.round((Number(account.suspendedUntil) - Date.now()) / DAY_MS)).toBe(7);
  });

  it("can be permanent, even after the post was deleted", async () => {
    const { ruth, tomas, target, postPath } = await createReportedPost();
    await firestore.doc(postPath).delete();

    await submitDecision(ruth, target, "suspendPermanently");

    expect(await readAccount(tomas)).toMatchObject({ status: "suspended", suspendedUntil: null });
  });

  it("of a week does not shorten a permanent one", async () => {
    const { ruth, tomas, target } = await createReportedPost();
    await suspendTestUser(tomas);

    await submitDecision(ruth, target, "suspendForWeek");

    expect((await readAccount(tomas)).suspendedUntil).toBeNull();
  });

  it("does not revive a deleted account", async () => {
    const { ruth, tomas, target } = await createReportedPost();
    await firestore.doc(`accounts/${tomas.userId}`).update({ status: "deleted" });

    await submitDecision(ruth, target, "suspendForWeek");

    expect((await readAccount(tomas)).status).toBe("deleted");
  });

  it("is cleared only from accounts whose time has passed", async () => {
    const { university, maya, tomas, priya } = await createModeratedCampus();
    const now = Date.now();
    await suspendTestUser(maya, now - MINUTE_MS);
    await suspendTestUser(tomas, now + MINUTE_MS);
    await suspendTestUser(priya, null);

    await restoreSuspendedAccounts(university.id, now);

    const accounts = await Promise.all([maya, tomas, priya].map(readAccount));
    expect(accounts.map(({ status }) => status)).toEqual(["active", "suspended", "suspended"]);
  });
});
