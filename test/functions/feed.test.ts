import { Timestamp } from "firebase-admin/firestore";
import { createPostFields } from "@domain/feed/post";
import { getPairId } from "@domain/friends/relationship";
import { DAY_MS } from "@domain/time";
import { firestore } from "../../functions/src/core/firebase";
import { syncEntries } from "../../functions/src/entries/syncEntries";
import { removeComment } from "../../functions/src/feed/comments";
import { updatePostCount } from "../../functions/src/feed/counts";
import { postEntryKind } from "../../functions/src/feed/entryKinds";
import { purgeFeedData, withdrawFeedData } from "../../functions/src/feed/purge";
import { matchRefusal, runCallable } from "../support/clients";
import { createTestCampus, createTestFriendship } from "../support/factories";
import {
  createTestComment,
  createTestLike,
  createTestPost,
  createTestSave,
} from "../support/feedFactories";
import { isMediaStored, uploadTestPhoto } from "../support/mediaFactories";
import { waitUntil } from "../support/waitUntil";

async function listAudienceKeys(postId: string): Promise<string[]> {
  const entries = await firestore.collection("feedEntries").where("targetId", "==", postId).get();
  return entries.docs.map((entry) => entry.get("audienceKey")).sort();
}

const waitForAudienceKeys = (postId: string, expectedKeys: string[]) =>
  waitUntil(async () => expect(await listAudienceKeys(postId)).toEqual(expectedKeys.toSorted()));

const readPost = async (postId: string) => (await firestore.doc(`posts/${postId}`).get()).data();

const waitForPost = (postId: string, expectedFields: object) =>
  waitUntil(async () => expect(await readPost(postId)).toMatchObject(expectedFields));

const hasDocument = async (path: string) => (await firestore.doc(path).get()).exists;

describe("feed entries", () => {
  it("publishes a new post to its university, without naming the author", async () => {
    const { maya, university } = await createTestCampus();
    const createdAt = Timestamp.now();
    const content = { text: "Hi", media: [], isStory: false, audience: "university" as const };

    const { id } = await firestore
      .collection("posts")
      .add({ ...createPostFields(maya, content), createdAt });

    await waitForAudienceKeys(id, [university.id]);
    expect((await firestore.doc(`feedEntries/${id}:${university.id}`).get()).data()).toEqual({
      targetId: id,
      audienceKey: university.id,
      sortAt: createdAt,
      isStory: false,
    });
  });

  it("addresses a friends-only post to the author and each friend", async () => {
    const { maya, tomas } = await createTestCampus();
    await createTestFriendship(maya, tomas);

    const post = await createTestPost(maya, { audience: "friends" });

    expect(await listAudienceKeys(post.id)).toEqual([maya.userId, tomas.userId].sort());
  });

  it("does not restore the entry of a deleted post when a late trigger runs", async () => {
    const { maya } = await createTestCampus();
    const reference = firestore.doc(`posts/${(await createTestPost(maya)).id}`);
    await reference.delete();

    await syncEntries(postEntryKind, reference);

    expect(await listAudienceKeys(reference.id)).toEqual([]);
  });

  it("backfills both users' friends-only posts when they become friends", async () => {
    const { maya, tomas } = await createTestCampus();
    const mayaPost = await createTestPost(maya, { audience: "friends" });
    const tomasPost = await createTestPost(tomas, { audience: "friends" });

    await createTestFriendship(maya, tomas);

    await waitForAudienceKeys(mayaPost.id, [maya.userId, tomas.userId]);
    await waitForAudienceKeys(tomasPost.id, [maya.userId, tomas.userId]);
  });

  it("removes only the former friend's entries when a friendship ends", async () => {
    const { maya, tomas, priya } = await createTestCampus();
    await Promise.all([createTestFriendship(maya, tomas), createTestFriendship(maya, priya)]);
    const post = await createTestPost(maya, { audience: "friends" });

    await firestore.doc(`friendships/${getPairId(maya.userId, tomas.userId)}`).delete();

    await waitForAudienceKeys(post.id, [maya.userId, priya.userId]);
  });

  it.each([true, false])("follows a change of hidden to %s", async (hidden) => {
    const { maya, university } = await createTestCampus();
    const post = await createTestPost(maya, { hidden: !hidden });

    await firestore.doc(`posts/${post.id}`).update({ hidden });

    await waitForAudienceKeys(post.id, hidden ? [] : [university.id]);
  });

  it("sets a story's expiresAt to 24 hours after its creation", async () => {
    const { maya } = await createTestCampus();

    const story = await createTestPost(maya, { isStory: true });

    await waitForPost(story.id, { expiresAt: Timestamp.fromMillis(story.createdAt + DAY_MS) });
  });
});

describe("counts", () => {
  it("counts likes and follows an unlike", async () => {
    const { maya, tomas, priya } = await createTestCampus();
    const post = await createTestPost(maya);
    await Promise.all([createTestLike(tomas, post.id), createTestLike(priya, post.id)]);
    await waitForPost(post.id, { likeCount: 2 });

    await firestore.doc(`posts/${post.id}/likes/${tomas.userId}`).delete();

    await waitForPost(post.id, { likeCount: 1 });
  });

  it("counts a like once when its trigger runs three times in parallel", async () => {
    const { maya, tomas } = await createTestCampus();
    const post = await createTestPost(maya);
    await createTestLike(tomas, post.id);

    await Promise.all([1, 2, 3].map(() => updatePostCount(post.id, "likes")));

    expect(await readPost(post.id)).toMatchObject({ likeCount: 1 });
  });

  it("keeps a count that was taken later than its own", async () => {
    const { maya } = await createTestCampus();
    const post = await createTestPost(maya);
    const likesCountedAt = Timestamp.fromMillis(Date.now() + DAY_MS);
    await firestore.doc(`posts/${post.id}`).update({ likeCount: 7, likesCountedAt });

    await updatePostCount(post.id, "likes");

    expect(await readPost(post.id)).toMatchObject({ likeCount: 7 });
  });

  it("does not recreate a deleted post", async () => {
    await updatePostCount("deleted-post", "likes");

    expect(await readPost("deleted-post")).toBeUndefined();
  });

  it("leaves a comment out of the count while it is hidden", async () => {
    const { maya, tomas } = await createTestCampus();
    const post = await createTestPost(maya);
    const { id } = await createTestComment(tomas, post.id);
    const comment = firestore.doc(`posts/${post.id}/comments/${id}`);
    await waitForPost(post.id, { commentCount: 1 });

    await comment.update({ hidden: true });
    await waitForPost(post.id, { commentCount: 0 });

    await comment.update({ hidden: false });
    await waitForPost(post.id, { commentCount: 1 });
  });
});

describe("deleting a post", () => {
  it("removes its entries, comments, likes, saves and media", async () => {
    const { maya, tomas } = await createTestCampus();
    const photo = await uploadTestPhoto(maya);
    const post = await createTestPost(maya, { media: [photo] });
    await createTestComment(tomas, post.id);
    await createTestLike(tomas, post.id);
    await createTestSave(tomas, post.id);

    await firestore.doc(`posts/${post.id}`).delete();

    await waitUntil(async () => expect(await isMediaStored(photo)).toBe(false));
    expect(await listAudienceKeys(post.id)).toEqual([]);
    expect(await firestore.doc(`posts/${post.id}`).listCollections()).toEqual([]);
    expect(await hasDocument(`accounts/${tomas.userId}/savedPosts/${post.id}`)).toBe(false);
  });
});

describe("removeComment", () => {
  async function createCommentedPost() {
    const campus = await createTestCampus();
    const { id: postId } = await createTestPost(campus.maya);
    const { id: commentId } = await createTestComment(campus.tomas, postId);
    return {
      ...campus,
      input: { postId, commentId },
      path: `posts/${postId}/comments/${commentId}`,
    };
  }

  it("deletes another user's comment for the post's author", async () => {
    const { maya, input, path } = await createCommentedPost();

    await runCallable(removeComment, maya, input);

    expect(await hasDocument(path)).toBe(false);
  });

  it("refuses anyone else", async () => {
    const { priya, input } = await createCommentedPost();

    await expect(runCallable(removeComment, priya, input)).rejects.toMatchObject(
      matchRefusal("forbidden"),
    );
  });

  it("refuses an id that is a path", async () => {
    const { maya, input } = await createCommentedPost();

    const call = runCallable(removeComment, maya, { ...input, commentId: "a/b/c" });

    await expect(call).rejects.toMatchObject(matchRefusal("invalidInput"));
  });
});

describe("account deletion", () => {
  it("withdraws the user's posts and comments and leaves other users' posts", async () => {
    const { maya, tomas } = await createTestCampus();
    const [ownPost, otherPost] = await Promise.all([createTestPost(maya), createTestPost(tomas)]);
    const comment = await createTestComment(maya, otherPost.id);

    await withdrawFeedData(maya.userId);

    expect(await hasDocument(`posts/${ownPost.id}`)).toBe(false);
    expect(await hasDocument(`posts/${otherPost.id}/comments/${comment.id}`)).toBe(false);
    expect(await hasDocument(`posts/${otherPost.id}`)).toBe(true);
  });

  it("purges the user's likes", async () => {
    const { maya, tomas } = await createTestCampus();
    const post = await createTestPost(tomas);
    await createTestLike(maya, post.id);

    await purgeFeedData(maya.userId);

    expect(await hasDocument(`posts/${post.id}/likes/${maya.userId}`)).toBe(false);
  });
});
