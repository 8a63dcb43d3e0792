import { fireEvent, waitFor } from "@testing-library/react-native";
import { firestore } from "../../../functions/src/core/firebase";
import { createTestUniversity, createTestUser } from "../../../test/support/factories";
import {
  createPickedPhoto,
  createPickedVideo,
  isMediaStored,
  overridePicker,
} from "../../../test/support/mediaFactories";
import { renderApp } from "../../../test/support/renderApp";

const pickTwoPhotos = overridePicker(() => Promise.all([createPickedPhoto(), createPickedPhoto()]));

async function openComposer(overrideServices = pickTwoPhotos, userFields = {}) {
  const user = await createTestUser(await createTestUniversity(), userFields);
  const app = await renderApp(user, { overrideServices });
  await app.press("New post");
  return { app, user };
}

/** Resolves to the user's posts, oldest first, once the server has `expectedCount` of them. */
function waitForPosts({ userId }: { userId: string }, expectedCount: number) {
  return waitFor(async () => {
    const posts = await firestore.collection("posts").where("authorId", "==", userId).get();
    expect(posts.size).toBe(expectedCount);
    return posts.docs.map((post) => post.data()).sort((a, b) => a.createdAt - b.createdAt);
  });
}

it("publishes text and photos to the default audience from Settings", async () => {
  const { app, user } = await openComposer(pickTwoPhotos, { defaultAudience: "friends" });

  await app.type("Post text", " Two views \n");
  await app.press("Choose photos or a video");
  await app.findByLabelText("Remove photo 2");
  await app.press("Post");

  const [post] = await waitForPosts(user, 1);
  expect(post).toMatchObject({ text: "Two views", audience: "friends", mediaType: "photo" });
  expect(await Promise.all(post?.media.map(isMediaStored))).toEqual([true, true]);
  expect(await app.findByLabelText("Photo 1 of 2")).toBeVisible();
});

it("publishes each photo of a story as its own story, with the text on the first", async () => {
  const { app, user } = await openComposer();

  await app.type("Post text", "Today");
  await app.press("Choose photos or a video");
  await app.findByLabelText("Remove photo 2");
  fireEvent(app.getByLabelText("Story"), "valueChange", true);
  await app.press("Post");

  expect(await waitForPosts(user, 2)).toMatchObject([
    { isStory: true, text: "Today", media: [{ kind: "photo" }] },
    { isStory: true, text: "", media: [{ kind: "photo" }] },
  ]);
});

it("refuses 2,001 characters and names the limit", async () => {
  const { app } = await openComposer();

  await app.type("Post text", "a".repeat(2001));

  expect(app.getByText("Use 2000 characters or fewer.")).toBeVisible();
  expect(app.getByRole("button", { name: "Post" })).toBeDisabled();
});

it("leaves a video out of a selection with a photo, and says so", async () => {
  const { app } = await openComposer(
    overridePicker(async () => [createPickedVideo(), await createPickedPhoto()]),
  );

  await app.press("Choose photos or a video");

  await app.findByText(/up to 10 photos or one video/);
  expect(app.getByLabelText("Remove photo 1")).toBeVisible();
  expect(app.queryByLabelText("Remove video")).not.toBeOnTheScreen();
});

it("restores the draft after a restart", async () => {
  const { app, user } = await openComposer();
  await app.type("Post text", "Half a thought");
  await app.press("Close");
  await app.findByText("No posts yet — be the first.");
  app.unmount();

  const restartedApp = await renderApp(user, { disk: app.disk });
  await restartedApp.press("New post");

  expect(await restartedApp.findByDisplayValue("Half a thought")).toBeVisible();
});

it("queues a post offline and sends it after a restart with a connection", async () => {
  const { app, user } = await openComposer();
  app.setOnline(false);
  await app.type("Post text", "From the tunnel");
  await app.press("Post");
  await app.findByText("Will post when you're back online");
  app.unmount();

  await renderApp(user, { disk: app.disk });

  expect(await waitForPosts(user, 1)).toMatchObject([{ text: "From the tunnel" }]);
});

it("keeps a post whose upload failed, and publishes it on Retry", async () => {
  let isStoreDown = true;
  const { app, user } = await openComposer((services) => {
    const { media } = pickTwoPhotos(services);
    const upload: typeof media.store.upload = (...args) =>
      isStoreDown ? Promise.reject(new Error("the store is down")) : media.store.upload(...args);
    return { media: { ...media, store: { ...media.store, upload } } };
  });
  await app.press("Choose photos or a video");
  await app.press("Post");
  await app.findByText("Your post wasn't shared");

  isStoreDown = false;
  await app.press("Retry");

  expect(await waitForPosts(user, 1)).toMatchObject([{ mediaType: "photo" }]);
});

describe("a cancelled upload", () => {
  /** Posts two photos, and cancels while the first part is uploading. That part then completes. */
  async function cancelUpload() {
    let resumeUploads = () => {};
    const resumed = new Promise<void>((resolve) => (resumeUploads = resolve));
    const { app, user } = await openComposer((services) => {
      const { media } = pickTwoPhotos(services);
      const upload: typeof media.store.upload = (...args) =>
        resumed.then(() => media.store.upload(...args));
      return { media: { ...media, store: { ...media.store, upload } } };
    });
    await app.type("Post text", "Second thoughts");
    await app.press("Choose photos or a video");
    await app.findByLabelText("Remove photo 2");
    await app.press("Post");
    await app.press("Cancel upload");
    resumeUploads();
    await app.findByText("Upload cancelled. We kept your post.");
    return { app, user };
  }

  it("is published on Retry", async () => {
    const { app, user } = await cancelUpload();

    await app.press("Retry");

    expect(await waitForPosts(user, 1)).toMatchObject([{ text: "Second thoughts" }]);
  });

  it("returns to the Composer on Edit, and only the edited post is published", async () => {
    const { app, user } = await cancelUpload();

    await app.press("Edit");
    await app.findByDisplayValue("Second thoughts");
    await app.type("Post text", "Third thoughts");
    await app.press("Post");

    await app.findByLabelText("Photo 1 of 2");
    expect(await waitForPosts(user, 1)).toMatchObject([{ text: "Third thoughts" }]);
  });

  it("offers no Edit while the Composer holds another draft", async () => {
    const { app } = await cancelUpload();

    await app.press("New post");
    await app.type("Post text", "Another draft");
    await app.press("Close");

    await app.findByRole("button", { name: "Retry" });
    expect(app.queryByRole("button", { name: "Edit" })).not.toBeOnTheScreen();
  });
});
