import { DAY_MS, MINUTE_MS } from "@domain/time";
import { firestore } from "../../functions/src/core/firebase";
import { purgeStoriesData } from "../../functions/src/stories/purge";
import { removeExpiredStories } from "../../functions/src/stories/removeExpiredStories";
import { createTestCampus } from "../support/factories";
import { createTestPost } from "../support/feedFactories";
import { isMediaStored, uploadTestPhoto } from "../support/mediaFactories";
import { createTestStory, createTestStoryView } from "../support/storyFactories";
import { waitUntil } from "../support/waitUntil";

async function listIds(query) {
  return (await query.get()).docs.map(({ id }) => id);
}

describe("removeExpiredStories", () => {
  it("deletes only the stories that are 24 hours old", async () => {
    const { university, maya } = await createTestCampus();
    const now = Date.now();
    await createTestStory(maya, { createdAt: now - DAY_MS });
    const keptPosts = [
      await createTestStory(maya, { createdAt: now - DAY_MS + MINUTE_MS }),
      await createTestPost(maya, { createdAt: now - 2 * DAY_MS }),
    ];

    await removeExpiredStories(university.id, now);

    expect(
      await listIds(firestore.collection("posts").where("authorId", "==", maya.userId)),
    ).toEqual(keptPosts.map(({ id }) => id).sort());
  });

  it("removes an expired story's views and media", async () => {
    const { university, maya, tomas } = await createTestCampus();
    const story = await createTestStory(maya, { media: [await uploadTestPhoto(maya)] });
    await createTestStoryView(tomas, story.id);

    await removeExpiredStories(university.id, story.createdAt + DAY_MS);

    await waitUntil(async () => {
      expect(await listIds(firestore.collection(`posts/${story.id}/views`))).toEqual([]);
      expect(await isMediaStored(story.media[0])).toBe(false);
    });
  });
});

it("purges a deleted user's views and leaves the others", async () => {
  const { maya, tomas, priya } = await createTestCampus();
  const story = await createTestStory(maya);
  await Promise.all([tomas, priya].map((viewer) => createTestStoryView(viewer, story.id)));

  await purgeStoriesData(tomas.userId);

  expect(await listIds(firestore.collection(`posts/${story.id}/views`))).toEqual([priya.userId]);
});
