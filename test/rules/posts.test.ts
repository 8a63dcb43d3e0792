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
import { createPostFields } from "@domain/feed/post";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/time";
import {
  createAudienceCampus,
  getRuleDecision,
  type AudienceCampus,
} from "../support/audienceCampus";
import { connectAs } from "../support/clients";
import { createTestFriendship, createTestId, createTestUser } from "../support/factories";
import { createTestPost } from "../support/feedFactories";
import { createTestMediaReference } from "../support/mediaFactories";

let university: AudienceCampus["university"];
let users: AudienceCampus["users"];

beforeAll(async () => {
  ({ university, users } = await createAudienceCampus());
});

const getPostAs = (role: keyof typeof users, postId: string) =>
  getDoc(doc(connectAs(users[role]), "posts", postId));

describe.each([
  ["post", false],
  ["story", true],
])("getting a %s", (_name, isStory) => {
  const ids = { university: createTestId(), friends: createTestId() };

  beforeAll(async () => {
    await createTestPost(users.author, { id: ids.university, isStory });
    await createTestPost(users.author, { id: ids.friends, isStory, audience: "friends" });
  });

  it.each([
    ["allows", "author", "friends"],
    ["allows", "friend", "friends"],
    ["denies", "classmate", "friends"],
    ["denies", "moderator", "friends"],
    ["allows", "classmate", "university"],
    ["allows", "suspended", "university"],
    ["denies", "blocker", "university"],
    ["denies", "blocked", "university"],
    ["denies", "outsider", "university"],
    ["denies", "revoked", "university"],
    ["denies", "signedOut", "university"],
  ] as const)("%s %s one shared with %s", async (expected, role, audience) => {
    expect(await getRuleDecision(getPostAs(role, ids[audience]))).toBe(expected);
  });
});

describe("hidden posts and old stories", () => {
  it.each([
    ["allows", "author"],
    ["denies", "friend"],
  ] as const)("%s %s a hidden post", async (expected, role) => {
    const post = await createTestPost(users.author, { hidden: true });

    expect(await getRuleDecision(getPostAs(role, post.id))).toBe(expected);
  });

  it.each([
    ["allows", "23 h", 23 * HOUR_MS],
    ["denies", "24 h and 1 min", DAY_MS + MINUTE_MS],
  ])("%s a story after %s", async (expected, _age, ageMs) => {
    const createdAt = Date.now() - ageMs;
    const story = await createTestPost(users.author, { isStory: true, createdAt });

    expect(await getRuleDecision(getPostAs("friend", story.id))).toBe(expected);
  });
});

describe("listing an author's posts", () => {
  function listPostsAs(role: keyof typeof users, changes: Record<string, unknown> = {}) {
    const { audiences, ...fields } = {
      authorId: users.author.userId,
      universityId: university.id,
      isStory: false,
      hidden: false,
      audiences: ["university"],
      ...changes,
    };
    const filters = Object.entries(fields)
      .filter(([, value]) => value !== undefined)
      .map(([field, value]) => where(field, "==", value));
    const posts = collection(connectAs(users[role]), "posts");
    return getDocs(query(posts, ...filters, where("audience", "in", audiences)));
  }

  it.each([
    ["allows", "classmate"],
    ["denies", "blocker"],
    ["denies", "blocked"],
    ["denies", "outsider"],
    ["denies", "revoked"],
    ["denies", "signedOut"],
  ] as const)("%s %s those shared with the university", async (expected, role) => {
    expect(await getRuleDecision(listPostsAs(role))).toBe(expected);
  });

  it.each([
    ["allows", "author"],
    ["allows", "friend"],
    ["denies", "classmate"],
  ] as const)("%s %s those shared with friends", async (expected, role) => {
    const request = listPostsAs(role, { audiences: ["university", "friends"] });

    expect(await getRuleDecision(request)).toBe(expected);
  });

  it.each(["authorId", "universityId", "isStory", "hidden"])(
    "denies a query that leaves out %s",
    async (field) => {
      await assertFails(listPostsAs("friend", { [field]: undefined }));
    },
  );

  it("denies a list of stories", async () => {
    await assertFails(listPostsAs("friend", { isStory: true }));
  });

  it.each([
    ["allows", "friend", "friends"],
    ["denies", "classmate", "friends"],
    ["denies", "friend", "private"],
  ] as const)("%s %s a profile visible to %s", async (expected, role, profileVisibility) => {
    const author = await createTestUser(university, { profileVisibility });
    await createTestFriendship(author, users.friend);

    expect(await getRuleDecision(listPostsAs(role, { authorId: author.userId }))).toBe(expected);
  });
});

describe("creating a post", () => {
  const createPhotos = (count: number) =>
    Array.from({ length: count }, () => createTestMediaReference(users.author));
  const createVideo = () =>
    createTestMediaReference(users.author, {
      kind: "video",
      mimeType: "video/mp4",
      durationSec: 9,
    });

  function createPostAs(role: "author" | "suspended" | "revoked", changes: object = {}) {
    const user = users[role];
    return setDoc(doc(connectAs(user), "posts", createTestId()), {
      ...createPostFields(user, { text: "Hi", media: [], isStory: false, audience: "friends" }),
      createdAt: serverTimestamp(),
      ...changes,
    });
  }

  it.each([
    ["text", () => ({})],
    ["2,000 family emoji", () => ({ text: "👨‍👩‍👧‍👦".repeat(2000) })],
    ["ten photos without text", () => ({ text: "", media: createPhotos(10), mediaType: "photo" })],
    ["one video", () => ({ media: [createVideo()], mediaType: "video" })],
    [
      "a story with one photo",
      () => ({ isStory: true, media: createPhotos(1), mediaType: "photo" }),
    ],
  ])("allows %s", async (_name, createChanges) => {
    await assertSucceeds(createPostAs("author", createChanges()));
  });

  it.each(["suspended", "revoked"] as const)("denies a %s user", async (role) => {
    await assertFails(createPostAs(role));
  });

  it.each([
    ["another user as the author", () => ({ authorId: users.friend.userId })],
    ["another university", () => ({ universityId: users.outsider.universityId })],
    ["a chosen createdAt", () => ({ createdAt: Timestamp.fromMillis(Date.now() + DAY_MS) })],
    ["a chosen expiresAt", () => ({ isStory: true, expiresAt: Timestamp.fromMillis(2e12) })],
    ["a likeCount", () => ({ likeCount: 100 })],
    ["a commentCount", () => ({ commentCount: 1 })],
    ["hidden", () => ({ hidden: true })],
    ["an unknown field", () => ({ isPinned: true })],
    ["an unknown audience", () => ({ audience: "everyone" })],
    ["neither text nor media", () => ({ text: "  " })],
    ["oversized text", () => ({ text: "a".repeat(32_001) })],
    ["eleven photos", () => ({ media: createPhotos(11), mediaType: "photo" })],
    ["two videos", () => ({ media: [createVideo(), createVideo()], mediaType: "video" })],
    [
      "a video among photos",
      () => ({ media: [...createPhotos(9), createVideo()], mediaType: "photo" }),
    ],
    ["media under mediaType none", () => ({ media: createPhotos(1) })],
    [
      "another user's upload",
      () => ({ media: [createTestMediaReference(users.friend)], mediaType: "photo" }),
    ],
    [
      "a story with two photos",
      () => ({ isStory: true, media: createPhotos(2), mediaType: "photo" }),
    ],
  ])("denies %s", async (_name, createChanges) => {
    await assertFails(createPostAs("author", createChanges()));
  });
});

describe("editing and deleting a post", () => {
  const editPostAs = (role: keyof typeof users, postId: string, changes: object = {}) =>
    updateDoc(doc(connectAs(users[role]), "posts", postId), {
      text: "Edited",
      editedAt: serverTimestamp(),
      ...changes,
    });

  it.each([
    ["allows", "author"],
    ["denies", "friend"],
    ["denies", "moderator"],
  ] as const)("%s %s to edit the text", async (expected, role) => {
    const post = await createTestPost(users.author);

    expect(await getRuleDecision(editPostAs(role, post.id))).toBe(expected);
  });

  it.each([
    { likeCount: 9 },
    { hidden: true },
    { audience: "friends" },
    { editedAt: null },
    { text: "" },
  ])("denies the author the change %j", async (changes) => {
    const post = await createTestPost(users.author);

    await assertFails(editPostAs("author", post.id, changes));
  });

  it.each([{ hidden: true }, { isStory: true }])("denies an edit of %j", async (options) => {
    const post = await createTestPost(users.author, options);

    await assertFails(editPostAs("author", post.id));
  });

  it("denies a suspended author an edit", async () => {
    const post = await createTestPost(users.suspended);

    await assertFails(editPostAs("suspended", post.id));
  });

  it.each([
    ["allows", "author"],
    ["denies", "friend"],
    ["denies", "moderator"],
  ] as const)("%s %s to delete it", async (expected, role) => {
    const post = await createTestPost(users.author);

    const request = deleteDoc(doc(connectAs(users[role]), "posts", post.id));

    expect(await getRuleDecision(request)).toBe(expected);
  });
});
