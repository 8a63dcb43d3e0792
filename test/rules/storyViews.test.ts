import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
} from "firebase/firestore";
import { DAY_MS } from "@domain/time";
import { createAudienceCampus, getRuleDecision } from "../support/audienceCampus";
import { connectAs } from "../support/clients";
import { createTestPost } from "../support/feedFactories";
import { createTestStory, createTestStoryView } from "../support/storyFactories";

const OTHER_ROLES = ["friend", "classmate", "blocked", "moderator", "outsider", "signedOut"];
const AUTHOR_ONLY = [["allows", "author"], ...OTHER_ROLES.map((role) => ["denies", role])];

let users;
let seenStory;
beforeAll(async () => {
  ({ users } = await createAudienceCampus());
  seenStory = await createTestStory(users.author);
  await createTestStoryView(users.friend, seenStory.id);
});

function recordView(user, storyId, overrides = {}, userId = user?.userId ?? "nobody") {
  const view = { userId, storyId, createdAt: serverTimestamp(), ...overrides };
  return getRuleDecision(setDoc(doc(connectAs(user), "posts", storyId, "views", userId), view));
}

describe("recording a view", () => {
  it.each([
    ["allows", "classmate", {}],
    ["allows", "suspended", {}],
    ["allows", "friend", { audience: "friends" }],
    ["denies", "classmate", { audience: "friends" }],
    ["denies", "classmate", { hidden: true }],
    ["denies", "author", {}],
    ["denies", "blocked", {}],
    ["denies", "blocker", {}],
    ["denies", "revoked", {}],
    ["denies", "outsider", {}],
    ["denies", "signedOut", {}],
  ])("%s %s on a story with %j", async (expectedDecision, role, options) => {
    const story = await createTestStory(users.author, options);

    expect(await recordView(users[role], story.id)).toBe(expectedDecision);
  });

  it("denies a view of an expired story", async () => {
    const story = await createTestStory(users.author, { createdAt: Date.now() - DAY_MS });

    expect(await recordView(users.classmate, story.id)).toBe("denies");
  });

  it("denies a view of a post that is not a story", async () => {
    const post = await createTestPost(users.author);

    expect(await recordView(users.classmate, post.id)).toBe("denies");
  });

  it("denies a view in another user's name", async () => {
    expect(await recordView(users.classmate, seenStory.id, {}, users.moderator.userId)).toBe(
      "denies",
    );
  });

  it.each([
    ["a chosen time", { createdAt: Timestamp.fromMillis(0) }],
    ["another story's id", { storyId: "other" }],
    ["an extra field", { note: "hi" }],
  ])("denies %s", async (_, overrides) => {
    expect(await recordView(users.classmate, seenStory.id, overrides)).toBe("denies");
  });

  it("denies changing a view", async () => {
    expect(await recordView(users.friend, seenStory.id)).toBe("denies");
  });

  it.each(["author", "friend"])("denies %s deleting a view", async (role) => {
    const view = doc(connectAs(users[role]), "posts", seenStory.id, "views", users.friend.userId);

    expect(await getRuleDecision(deleteDoc(view))).toBe("denies");
  });
});

describe("reading views", () => {
  it.each(AUTHOR_ONLY)("%s %s listing a story's views", async (expectedDecision, role) => {
    const views = collection(connectAs(users[role]), "posts", seenStory.id, "views");

    expect(await getRuleDecision(getDocs(views))).toBe(expectedDecision);
  });

  it.each(AUTHOR_ONLY)("%s %s getting one view", async (expectedDecision, role) => {
    const view = doc(connectAs(users[role]), "posts", seenStory.id, "views", users.friend.userId);

    expect(await getRuleDecision(getDoc(view))).toBe(expectedDecision);
  });

  it.each([
    ["allows", "friend"],
    ["denies", "author"],
    ["denies", "moderator"],
  ])("%s %s listing everything that the friend has seen", async (expectedDecision, role) => {
    const views = collectionGroup(connectAs(users[role]), "views");

    const request = getDocs(query(views, where("userId", "==", users.friend.userId)));

    expect(await getRuleDecision(request)).toBe(expectedDecision);
  });
});

it.each(AUTHOR_ONLY)("%s %s listing the author's stories", async (expectedDecision, role) => {
  const stories = query(
    collection(connectAs(users[role]), "posts"),
    where("authorId", "==", users.author.userId),
    where("isStory", "==", true),
  );

  expect(await getRuleDecision(getDocs(stories))).toBe(expectedDecision);
});
