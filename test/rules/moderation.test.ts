import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  type Firestore,
} from "firebase/firestore";
import { getReportId, type ReportTarget } from "@domain/moderation/report";
import { firestore } from "../../functions/src/core/firebase";
import { createTestGroup, createTestMessage } from "../support/chatFactories";
import { connectAs } from "../support/clients";
import { createTestId, suspendTestUser, type TestUser } from "../support/factories";
import { createTestComment, createTestPost } from "../support/feedFactories";
import { listAllowedRequesters } from "../support/listAllowedRequesters";
import {
  createModeratedCampus,
  createRequesters,
  createTarget,
  createTestReport,
  type Requesters,
} from "../support/peopleFactories";
import { createTestPlan } from "../support/planFactories";

type Request = (database: Firestore, requester: TestUser | null) => Promise<unknown>;

const CONTENT_KEY = `${"A".repeat(43)}=`;

let requesters: Requesters;

beforeAll(async () => {
  requesters = await createRequesters();
});

function writeReport(database: Firestore, reporter: TestUser, target: ReportTarget, fields = {}) {
  return setDoc(doc(database, "reports", getReportId(reporter.userId, target)), {
    ...target,
    reporterId: reporter.userId,
    universityId: reporter.universityId,
    reason: "spam",
    note: "",
    contentKey: target.targetType === "message" ? CONTENT_KEY : null,
    state: "open",
    createdAt: serverTimestamp(),
    ...fields,
  });
}

async function createPostTarget(author: TestUser, options = {}): Promise<ReportTarget> {
  return createTarget("post", (await createTestPost(author, options)).id);
}

describe("creating a report", () => {
  it.each<[string, string[], (owner: TestUser) => Promise<ReportTarget>]>([
    [
      "user",
      ["friend", "classmate", "blocked", "blocker", "suspended", "moderator"],
      async (owner) => createTarget("user", owner.userId),
    ],
    ["friends-only post", ["friend"], (owner) => createPostTarget(owner, { audience: "friends" })],
    [
      "plan",
      ["friend", "classmate", "suspended", "moderator"],
      async (owner) => createTarget("plan", (await createTestPlan(owner)).id),
    ],
    [
      "comment",
      ["friend", "classmate", "blocked", "blocker", "suspended", "moderator"],
      async (owner) => {
        const post = await createTestPost(requesters.classmate);
        return createTarget("comment", (await createTestComment(owner, post.id)).id, post.id);
      },
    ],
    [
      "message",
      ["friend", "blocked"],
      async (owner) => {
        const group = await createTestGroup([owner, requesters.friend, requesters.blocked]);
        return createTarget("message", await createTestMessage(group, owner, "Hi"), group.id);
      },
    ],
  ])("lets the owner's %s be reported by %j", async (_, expectedNames, createOwnedTarget) => {
    const { owner, friend } = requesters;
    const target = await createOwnedTarget(owner);

    const names = await listAllowedRequesters(requesters, (database, requester) =>
      writeReport(database, requester ?? friend, target),
    );

    expect(names).toEqual(expectedNames);
  });

  it("lets only the reporter write a report in their name", async () => {
    const target = await createPostTarget(requesters.classmate);
    const { owner, ...others } = requesters;

    const names = await listAllowedRequesters({ ...others, owner }, (database) =>
      writeReport(database, owner, target),
    );

    expect(names).toEqual(["owner"]);
  });

  it.each([
    ["an unknown reason", { reason: "boring" }],
    ["an oversized note", { note: "a".repeat(500 * 16 + 1) }],
    ["a resolved state", { state: "actioned" }],
    ["a content key for a post", { contentKey: CONTENT_KEY }],
    ["another university", { universityId: "other" }],
    ["a client's time", { createdAt: new Date(0) }],
    ["a preview of its own", { preview: { text: "Forged", media: [] } }],
  ])("denies %s", async (_, fields) => {
    const { owner, classmate } = requesters;
    const target = createTarget("user", classmate.userId);

    await assertFails(writeReport(connectAs(owner), owner, target, fields));
  });

  it("denies a target that does not exist", async () => {
    const { owner } = requesters;

    await assertFails(writeReport(connectAs(owner), owner, createTarget("post", createTestId())));
  });

  it("denies a second id for the same target", async () => {
    const { owner, classmate } = requesters;
    const target = createTarget("user", classmate.userId, "padding");

    await assertFails(writeReport(connectAs(owner), owner, target));
  });

  it("denies a second open report of one target", async () => {
    const { owner, classmate } = requesters;
    const target = await createPostTarget(classmate);
    await createTestReport(owner, target);

    await assertFails(writeReport(connectAs(owner), owner, target));
  });

  it("allows a new report once the earlier one is resolved", async () => {
    const { owner, classmate } = requesters;
    const target = await createPostTarget(classmate);
    const reportId = await createTestReport(owner, target);
    await firestore.doc(`reports/${reportId}`).update({ state: "dismissed" });

    await assertSucceeds(writeReport(connectAs(owner), owner, target));
  });
});

describe("the owner's report of a classmate", () => {
  let reportId: string;

  beforeAll(async () => {
    const { owner, classmate } = requesters;
    reportId = await createTestReport(owner, await createPostTarget(classmate));
    await firestore.doc(`moderationActions/${reportId}`).set({ universityId: owner.universityId });
  });

  function listCampusDocuments(path: string): Request {
    return (database, requester) =>
      getDocs(
        query(
          collection(database, path),
          where("universityId", "==", requesters.owner.universityId),
          ...(path === "reportEvidence" ? [where("authorId", "!=", requester?.userId ?? "")] : []),
        ),
      );
  }

  describe.each([
    { path: "reports", getters: ["owner"], listers: [] },
    { path: "reportEvidence", getters: ["moderator"], listers: ["moderator"] },
    { path: "moderationActions", getters: ["moderator"], listers: ["moderator"] },
  ])("in $path", ({ path, getters, listers }) => {
    it.each<[string, string[], Request]>([
      ["get", getters, (database) => getDoc(doc(database, path, reportId))],
      ["list", listers, listCampusDocuments(path)],
      ["create", [], (database) => setDoc(doc(database, path, createTestId()), { note: "" })],
      [
        "update",
        [],
        (database) => updateDoc(doc(database, path, reportId), { state: "dismissed" }),
      ],
      ["delete", [], (database) => deleteDoc(doc(database, path, reportId))],
    ])("allows a %s to %j", async (_, expectedNames, sendRequest) => {
      expect(await listAllowedRequesters(requesters, sendRequest)).toEqual(expectedNames);
    });
  });
});

describe("reportEvidence", () => {
  it("denies a moderator the evidence against themself", async () => {
    const { maya, ruth } = await createModeratedCampus();
    const reportId = await createTestReport(maya, createTarget("user", ruth.userId));

    await assertFails(getDoc(doc(connectAs(ruth), "reportEvidence", reportId)));
  });

  it("denies a moderator a list that could include evidence against themself", async () => {
    const { moderator } = requesters;
    const evidence = collection(connectAs(moderator), "reportEvidence");

    await assertFails(
      getDocs(query(evidence, where("universityId", "==", moderator.universityId))),
    );
  });

  it("denies a suspended moderator", async () => {
    const { maya, tomas, ruth } = await createModeratedCampus();
    const reportId = await createTestReport(maya, createTarget("user", tomas.userId));
    await suspendTestUser(ruth);

    await assertFails(getDoc(doc(connectAs(ruth), "reportEvidence", reportId)));
  });
});
