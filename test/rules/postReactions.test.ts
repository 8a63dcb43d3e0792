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
  Timestamp,
  updateDoc,
  where,
} from "firebase/firestore";
import { createCommentFields } from "@domain/feed/comment";
import {
  createAudienceCampus,
  getRuleDecision,
  type AudienceCampus,
} from "../support/audienceCampus";
import { connectAs } from "../support/clients";
import { createTestId } from "../support/factories";
import {
  createTestComment,
  createTestLike,
  createTestPost,
  createTestSave,
} from "../support/feedFactories";

type Role = Exclude<keyof AudienceCampus["users"], "signedOut">;

let users: AudienceCampus["users"];
const postIds = {
  university: createTestId(),
  friends: createTestId(),
  hidden: createTestId(),
  story: createTestId(),
  classmate: createTestId(),
};

beforeAll(async () => {
  ({ users } = await createAudienceCampus());
  await Promise.all([
    createTestPost(users.author, { id: postIds.university }),
    createTestPost(users.author, { id: postIds.friends, audience: "friends" }),
    createTestPost(users.author, { id: postIds.hidden, hidden: true }),
    createTestPost(users.author, { id: postIds.story, isStory: true }),
    createTestPost(users.classmate, { id: postIds.classmate }),
  ]);
});

const READ_CASES = [
  ["allows", "classmate", "university"],
  ["allows", "suspended", "university"],
  ["allows", "friend", "friends"],
  ["denies", "classmate", "friends"],
  ["denies", "friend", "hidden"],
  ["denies", "blocker", "university"],
  ["denies", "blocked", "university"],
  ["denies", "outsider", "university"],
  ["denies", "revoked", "university"],
] as const;

const WRITE_CASES = [
  ["allows", "classmate", "university"],
  ["allows", "friend", "friends"],
  ["denies", "classmate", "friends"],
  ["denies", "author", "hidden"],
  ["denies", "friend", "story"],
  ["denies", "suspended", "university"],
  ["denies", "blocker", "university"],
  ["denies", "blocked", "university"],
  ["denies", "outsider", "university"],
  ["denies", "revoked", "university"],
] as const;

describe("comments", () => {
  const getCommentAs = (role: Role, postId: string, id: string) =>
    doc(connectAs(users[role]), "posts", postId, "comments", id);
  const createCommentAs = (role: Role, postId: string, changes: object = {}) =>
    setDoc(getCommentAs(role, postId, createTestId()), {
      ...createCommentFields(users[role], postId, "Nice"),
      createdAt: serverTimestamp(),
      ...changes,
    });

  it.each(READ_CASES)("%s %s to get one on a %s post", async (expected, role, post) => {
    const { id, postId } = await createTestComment(users.friend, postIds[post]);

    expect(await getRuleDecision(getDoc(getCommentAs(role, postId, id)))).toBe(expected);
  });

  it.each(READ_CASES)("%s %s to list the entries of a %s post", async (expected, role, post) => {
    const entries = collection(connectAs(users[role]), "posts", postIds[post], "commentEntries");

    const request = getDocs(query(entries, where("audienceKey", "==", users.author.universityId)));

    expect(await getRuleDecision(request)).toBe(expected);
  });

  it.each(["blocker", "blocked"] as const)(
    "denies %s the other side's comment on a classmate's post",
    async (role) => {
      const { id, postId } = await createTestComment(users.author, postIds.classmate);

      await assertFails(getDoc(getCommentAs(role, postId, id)));
    },
  );

  it("denies a hidden comment", async () => {
    const { id, postId } = await createTestComment(users.friend, postIds.friends, { hidden: true });

    await assertFails(getDoc(getCommentAs("author", postId, id)));
  });

  it("denies listing the comments themselves", async () => {
    const comments = collection(connectAs(users.author), "posts", postIds.university, "comments");

    await assertFails(getDocs(comments));
  });

  it.each(WRITE_CASES)("%s %s to comment on a %s post", async (expected, role, post) => {
    expect(await getRuleDecision(createCommentAs(role, postIds[post]))).toBe(expected);
  });

  it.each([
    ["another author", { authorId: "someone" }],
    ["another postId", { postId: "another" }],
    ["another university", { universityId: "another" }],
    ["blank text", { text: " " }],
    ["oversized text", { text: "a".repeat(8001) }],
    ["hidden", { hidden: true }],
    ["a chosen createdAt", { createdAt: Timestamp.fromMillis(0) }],
    ["an unknown field", { isPinned: true }],
  ])("denies a comment with %s", async (_name, changes) => {
    await assertFails(createCommentAs("friend", postIds.university, changes));
  });

  it("denies its author an edit", async () => {
    const { id, postId } = await createTestComment(users.friend, postIds.university);

    await assertFails(updateDoc(getCommentAs("friend", postId, id), { text: "Edited" }));
  });

  it.each([
    ["allows", "friend"],
    ["denies", "author"],
  ] as const)("%s %s to delete the friend's comment directly", async (expected, role) => {
    const { id, postId } = await createTestComment(users.friend, postIds.university);

    expect(await getRuleDecision(deleteDoc(getCommentAs(role, postId, id)))).toBe(expected);
  });
});

describe("likes", () => {
  const getLikeAs = (role: Role, postId: string, likerId = users[role].userId) =>
    doc(connectAs(users[role]), "posts", postId, "likes", likerId);
  const createLikeFields = (role: Role) => ({
    userId: users[role].userId,
    createdAt: serverTimestamp(),
  });

  it.each(WRITE_CASES)("%s %s to like a %s post", async (expected, role, post) => {
    const request = setDoc(getLikeAs(role, postIds[post]), createLikeFields(role));

    expect(await getRuleDecision(request)).toBe(expected);
  });

  it("denies a like in another user's name", async () => {
    const like = getLikeAs("friend", postIds.classmate, users.moderator.userId);

    await assertFails(setDoc(like, createLikeFields("moderator")));
  });

  it("denies a like with an unknown field", async () => {
    const like = getLikeAs("moderator", postIds.classmate);

    await assertFails(setDoc(like, { ...createLikeFields("moderator"), weight: 5 }));
  });

  describe.each([
    ["get", getDoc],
    ["delete", deleteDoc],
  ])("%s", (_name, sendRequest) => {
    it.each([
      ["allows", "friend"],
      ["denies", "classmate"],
    ] as const)("%s %s the friend's like", async (expected, role) => {
      await createTestLike(users.friend, postIds.classmate);

      const request = sendRequest(getLikeAs(role, postIds.classmate, users.friend.userId));

      expect(await getRuleDecision(request)).toBe(expected);
    });
  });

  it.each([
    ["allows", "friend"],
    ["denies", "classmate"],
  ] as const)("%s %s to query the friend's like", async (expected, role) => {
    const likes = collection(connectAs(users[role]), "posts", postIds.university, "likes");

    const request = getDocs(query(likes, where("userId", "==", users.friend.userId)));

    expect(await getRuleDecision(request)).toBe(expected);
  });

  it("denies listing who liked a post", async () => {
    const likes = collection(connectAs(users.friend), "posts", postIds.university, "likes");

    await assertFails(getDocs(likes));
  });
});

describe("saved posts", () => {
  const getSavesAs = (role: Role, ownerId = users[role].userId) =>
    collection(connectAs(users[role]), "accounts", ownerId, "savedPosts");

  it.each(READ_CASES)("%s %s to save a %s post", async (expected, role, post) => {
    const targetId = postIds[post];

    const request = setDoc(doc(getSavesAs(role), targetId), {
      targetId,
      sortAt: serverTimestamp(),
    });

    expect(await getRuleDecision(request)).toBe(expected);
  });

  it("denies a save whose targetId is another post", async () => {
    const save = doc(getSavesAs("friend"), postIds.university);

    await assertFails(setDoc(save, { targetId: postIds.hidden, sortAt: serverTimestamp() }));
  });

  it("allows the owner to list them", async () => {
    await assertSucceeds(getDocs(getSavesAs("friend")));
  });

  it("denies another user the list", async () => {
    await assertFails(getDocs(getSavesAs("author", users.friend.userId)));
  });

  it.each([
    ["allows", "friend"],
    ["denies", "author"],
  ] as const)("%s %s to remove the friend's save", async (expected, role) => {
    await createTestSave(users.friend, postIds.classmate);

    const request = deleteDoc(doc(getSavesAs(role, users.friend.userId), postIds.classmate));

    expect(await getRuleDecision(request)).toBe(expected);
  });
});
