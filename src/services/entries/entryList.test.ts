import { Timestamp } from "firebase-admin/firestore";
import { where } from "firebase/firestore";
import { createPostFields, postSchema, type Post } from "@domain/feed/post";
import { getBlockId } from "@domain/friends/relationship";
import { createDeviceDisk } from "../../../dev/headless/headlessServices";
import { firestore } from "../../../functions/src/core/firebase";
import { addCleanup } from "../../../test/support/cleanup";
import { createTestServices, openTestSession } from "../../../test/support/clients";
import { createTestBlock, createTestCampus, createTestId } from "../../../test/support/factories";
import { createTestPost } from "../../../test/support/feedFactories";
import { waitUntil } from "../../../test/support/waitUntil";
import { getBlockedUserIdStore } from "../relationships/blocks";
import type { Session } from "../session/session";
import { createEntryList } from "./entryList";
import type { EntryList, EntryListOptions } from "./entryListTypes";
import { queryEntries } from "./queryEntries";

function openList(session: Session, options: Partial<EntryListOptions<Post>> = {}) {
  const list = createEntryList(session, {
    cacheKey: "testList",
    createQuery: () => queryEntries(session, "feedEntries", where("isStory", "==", false)),
    order: "desc",
    targetPath: "posts",
    schema: postSchema,
    getOwnerId: (post) => post.authorId,
    ...options,
  });
  addCleanup(list.retain());
  return list;
}

/** From `first` down to `last`, inclusive. */
function listDescending(first: number, last: number): number[] {
  return Array.from({ length: first - last + 1 }, (_, index) => first - index);
}

const waitForTimes = (list: EntryList<Post>, expectedTimes: number[]) =>
  waitUntil(() =>
    expect(list.store.getState().items?.map((post) => post.createdAt)).toEqual(expectedTimes),
  );

type Author = Parameters<typeof createTestPost>[0];

const createPosts = (author: Author, times: number[]) =>
  Promise.all(times.map((createdAt) => createTestPost(author, { createdAt })));

/** Entries without a target, which the rules deny like any post that is not for the reader. */
async function createDeniedEntries(audienceKey: string, times: number[]): Promise<void> {
  const batch = firestore.batch();
  for (const time of times) {
    batch.set(firestore.collection("feedEntries").doc(), {
      targetId: createTestId(),
      audienceKey,
      sortAt: Timestamp.fromMillis(time),
      isStory: false,
    });
  }
  await batch.commit();
}

describe("paging", () => {
  it("has no gap and no repeat when posts arrive between pages", async () => {
    const { maya, tomas } = await createTestCampus();
    await createPosts(tomas, listDescending(23, 1));
    const list = openList(await openTestSession(maya));
    await waitForTimes(list, listDescending(23, 4));

    await createPosts(tomas, [24, 25]);
    await waitForTimes(list, listDescending(25, 4));
    list.loadMore();
    await createPosts(tomas, [26]);

    await waitForTimes(list, listDescending(26, 1));
    expect(list.store.getState().hasMore).toBe(false);
  });

  it("keeps paging past a page of denied targets, without reporting an empty list", async () => {
    const { maya, tomas, university } = await createTestCampus();
    await createDeniedEntries(university.id, listDescending(30, 6));
    await createPosts(tomas, [5]);
    const list = openList(await openTestSession(maya));
    const itemCounts: (number | undefined)[] = [];
    list.store.subscribe(({ items }) => itemCounts.push(items?.length));

    await waitForTimes(list, [5]);

    expect(itemCounts).not.toContain(0);
  });

  it("starts again from the top when a hundred entries arrive on one page", async () => {
    const { maya, tomas, university } = await createTestCampus();
    await createDeniedEntries(university.id, listDescending(21, 2));
    await createPosts(tomas, [1]);
    const list = openList(await openTestSession(maya));
    await waitForTimes(list, [1]);

    await createPosts(tomas, [22]);
    await createDeniedEntries(university.id, listDescending(122, 23));
    await createPosts(tomas, [200]);

    await waitForTimes(list, [200, 22, 1]);
  });

  it("sorts an ascending list and moves an item whose sort time changes", async () => {
    const { maya, tomas } = await createTestCampus();
    const moved = await createTestPost(tomas, { createdAt: 1 });
    await createPosts(tomas, [2, 3]);
    const list = openList(await openTestSession(maya), { order: "asc" });
    await waitForTimes(list, [1, 2, 3]);

    await firestore.doc(`posts/${moved.id}`).update({ createdAt: Timestamp.fromMillis(4) });

    await waitForTimes(list, [2, 3, 4]);
  });
});

describe("targets", () => {
  it("drops a blocked author's post, and restores it after the unblock", async () => {
    const { maya, tomas, priya } = await createTestCampus();
    await Promise.all([createPosts(tomas, [2]), createPosts(priya, [1])]);
    await createTestBlock(maya, tomas);
    const session = await openTestSession(maya);
    const list = openList(session);
    await waitForTimes(list, [1]);
    await waitUntil(() => expect(getBlockedUserIdStore(session).getState().userIds.size).toBe(1));

    await firestore.doc(`blocks/${getBlockId(maya.userId, tomas.userId)}`).delete();

    await waitForTimes(list, [2, 1]);
  });

  it("skips a malformed target and shows the rest of its page", async () => {
    const { maya, tomas } = await createTestCampus();
    const malformed = await createTestPost(tomas, { createdAt: 2 });
    await firestore.doc(`posts/${malformed.id}`).update({ text: 42 });
    await createPosts(tomas, [1]);

    await waitForTimes(openList(await openTestSession(maya)), [1]);
  });

  it("updates a watched item and keeps the identity of the others", async () => {
    const { maya, tomas } = await createTestCampus();
    const watched = await createTestPost(tomas, { createdAt: 2 });
    await createPosts(tomas, [1]);
    const list = openList(await openTestSession(maya));
    await waitForTimes(list, [2, 1]);
    const otherItem = list.store.getState().items?.[1];
    addCleanup(list.watchItem(watched.id));

    await firestore.doc(`posts/${watched.id}`).update({ text: "Edited" });

    await waitUntil(() => expect(list.store.getState().items?.[0]?.text).toBe("Edited"));
    expect(list.store.getState().items?.[1]).toBe(otherItem);
  });

  it("shows an inserted item at once, and once only after its entry arrives", async () => {
    const { maya } = await createTestCampus();
    const list = openList(await openTestSession(maya));
    await waitForTimes(list, []);
    const id = createTestId();
    const content = { text: "Mine", media: [], isStory: false, audience: "university" as const };

    list.insertItem({ ...createPostFields(maya, content), id, createdAt: 9, likesCountedAt: 0 }, 9);
    expect(list.store.getState().items).toMatchObject([{ id }]);

    await createTestPost(maya, { id, createdAt: 8 });
    await waitForTimes(list, [8]);
  });
});

describe("cache", () => {
  /** Caches posts with `times`, and opens their list again without a connection. */
  async function restartOffline(times: number[]) {
    const { maya, tomas } = await createTestCampus();
    const posts = await createPosts(tomas, times);
    const disk = createDeviceDisk();
    const firstSession = await openTestSession(maya, createTestServices(disk));
    await waitForTimes(openList(firstSession), times);
    await firstSession.close();
    const services = createTestServices(disk);
    services.connectivity.setOnline(false);
    const list = openList(await openTestSession(maya, services));
    return { list, posts, author: tomas, connectivity: services.connectivity };
  }

  it("serves the last items after a restart without a connection", async () => {
    const { list } = await restartOffline([2, 1]);

    await waitForTimes(list, [2, 1]);
    expect(list.store.getState().isCurrent).toBe(false);
  });

  it("keeps the row being read when a page of newer posts has pushed it down", async () => {
    const { list, posts, author, connectivity } = await restartOffline([2, 1]);
    await waitForTimes(list, [2, 1]);
    addCleanup(list.watchItem(posts[1].id));
    await createPosts(author, listDescending(22, 3));
    const lastTimes = new Set();
    list.store.subscribe(({ items }) => lastTimes.add(items?.at(-1)?.createdAt));

    connectivity.setOnline(true);

    await waitForTimes(list, listDescending(22, 1));
    expect([...lastTimes]).toEqual([1]);
  });

  it("loads only the newest page for a reader who is still at the top", async () => {
    const { list, posts, author, connectivity } = await restartOffline([2, 1]);
    await waitForTimes(list, [2, 1]);
    posts.forEach((post) => addCleanup(list.watchItem(post.id)));
    await createPosts(author, listDescending(22, 3));

    connectivity.setOnline(true);

    await waitUntil(() => expect(list.store.getState().isCurrent).toBe(true));
    expect(list.store.getState().items).toHaveLength(20);
  });
});
