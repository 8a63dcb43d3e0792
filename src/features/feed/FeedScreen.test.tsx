import { fireEvent, waitFor } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import { getCacheName } from "@/services/media/downloadMedia";
import { firestore } from "../../../functions/src/core/firebase";
import { listVideoPlayers } from "../../../test/fakes/expoVideo";
import { createTestBlock, createTestCampus } from "../../../test/support/factories";
import { createTestPost } from "../../../test/support/feedFactories";
import {
  isMediaStored,
  uploadTestPhoto,
  uploadTestVideo,
} from "../../../test/support/mediaFactories";
import { renderApp } from "../../../test/support/renderApp";

const readPost = async (postId: string) => (await firestore.doc(`posts/${postId}`).get()).data();

const listPlayingVideos = () => listVideoPlayers().filter((player) => player.playing);

/** Maya's Feed, showing one post by Tomás. */
async function renderFeedWithPost() {
  const campus = await createTestCampus();
  const post = await createTestPost(campus.tomas, { text: "<b>Exam</b> moved to {{name}}" });
  const app = await renderApp(campus.maya);
  await app.findByText(post.text);
  return { ...campus, post, app };
}

describe("the list", () => {
  it("invites the first post when there is none", async () => {
    const { maya } = await createTestCampus();

    const app = await renderApp(maya);

    expect(await app.findByText("No posts yet — be the first.")).toBeVisible();
  });

  it("holds a classmate's new post behind the New posts button", async () => {
    const { app, priya } = await renderFeedWithPost();

    await createTestPost(priya, { text: "Just arrived" });
    await app.findByRole("button", { name: "New posts" });
    expect(app.queryByText("Just arrived")).not.toBeOnTheScreen();

    await app.press("New posts");
    expect(await app.findByText("Just arrived")).toBeVisible();
  });

  it("holds the posts that are newer than the cached ones at launch", async () => {
    const { app, maya, priya, post } = await renderFeedWithPost();
    app.unmount();
    await createTestPost(priya, { text: "Posted overnight" });

    const restartedApp = await renderApp(maya, { disk: app.disk });

    await restartedApp.findByRole("button", { name: "New posts" });
    expect(restartedApp.getByText(post.text)).toBeVisible();
    expect(restartedApp.queryByText("Posted overnight")).not.toBeOnTheScreen();
  });

  it("shows the held posts on pull to refresh", async () => {
    const { app, priya } = await renderFeedWithPost();
    await createTestPost(priya, { text: "Just arrived" });
    await app.findByRole("button", { name: "New posts" });

    fireEvent(app.UNSAFE_getByType(RefreshControl), "refresh");

    expect(await app.findByText("Just arrived")).toBeVisible();
  });

  it("ends pull to refresh when the server has answered", async () => {
    const { app } = await renderFeedWithPost();
    const getRefreshControl = () => app.UNSAFE_getByType(RefreshControl);

    fireEvent(getRefreshControl(), "refresh");

    expect(getRefreshControl().props.refreshing).toBe(true);
    await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
  });

  it("drops a post on screen when its author blocks the reader", async () => {
    const { app, maya, tomas, post } = await renderFeedWithPost();

    await createTestBlock(tomas, maya);

    await waitFor(() => expect(app.queryByText(post.text)).not.toBeOnTheScreen());
  });

  it("shows the cached posts after a restart without a connection", async () => {
    const { app, maya, post } = await renderFeedWithPost();
    app.unmount();

    const restartedApp = await renderApp(maya, { disk: app.disk, isOnline: false });

    expect(await restartedApp.findByText(post.text)).toBeVisible();
  });
});

describe("likes and saves", () => {
  it("shows a like while offline and counts it after reconnecting", async () => {
    const { app, post } = await renderFeedWithPost();
    app.setOnline(false);

    await app.press("Like, 0 likes");
    await app.findByRole("button", { name: "Unlike, 1 like" });
    app.setOnline(true);

    await waitFor(async () => expect(await readPost(post.id)).toMatchObject({ likeCount: 1 }));
    expect(app.getByRole("button", { name: "Unlike, 1 like" })).toBeVisible();
  });

  it("rolls a like back when the server refuses it", async () => {
    const { app, maya } = await renderFeedWithPost();
    app.setOnline(false);
    await app.press("Like, 0 likes");
    await firestore.doc(`accounts/${maya.userId}`).update({ status: "suspended" });

    app.setOnline(true);

    await app.findByText("Your like didn't go through.");
    expect(app.getByRole("button", { name: "Like, 0 likes" })).toBeVisible();
  });

  it("lists a saved post under Saved posts", async () => {
    const { app, post } = await renderFeedWithPost();

    await app.press("Save post");
    await app.press("Profile");
    await app.press(/^Saved/);

    await app.findByRole("heading", { name: "Saved posts" });
    expect(await app.findByText(post.text)).toBeVisible();
  });
});

describe("an own post", () => {
  it("shows its edited text", async () => {
    const { maya } = await createTestCampus();
    const post = await createTestPost(maya);
    const app = await renderApp(maya);

    await app.press("Post options");
    await app.press("Edit text");
    await app.type("Post text", "  Library is quiet now ");
    await app.press("Save");

    await app.findByRole("button", { name: "New post" });
    expect(app.getByText("Library is quiet now")).toBeVisible();
    expect(await readPost(post.id)).toMatchObject({ text: "Library is quiet now" });
  });

  it("is deleted with its photo", async () => {
    const { maya } = await createTestCampus();
    const photo = await uploadTestPhoto(maya);
    await createTestPost(maya, { media: [photo] });
    const app = await renderApp(maya);

    await app.press("Post options");
    await app.press("Delete post");
    await app.press("Delete");

    await app.findByText("No posts yet — be the first.");
    await waitFor(async () => expect(await isMediaStored(photo)).toBe(false));
  });

  it("appears in the profile's grid", async () => {
    const { maya } = await createTestCampus();
    const post = await createTestPost(maya, { audience: "friends" });
    const app = await renderApp(maya);

    await app.press("Profile");

    expect(await app.findByLabelText(post.text)).toBeVisible();
  });
});

describe("videos", () => {
  async function renderFeedWithVideos() {
    const { maya, tomas } = await createTestCampus();
    for (const text of ["Older clip", "Newer clip"]) {
      await createTestPost(tomas, { text, media: [await uploadTestVideo(tomas)] });
    }
    const app = await renderApp(maya);
    await waitFor(() => expect(listPlayingVideos()).toMatchObject([{ muted: true }]));
    return app;
  }

  it("downloads the next video while the first one plays", async () => {
    const { maya, tomas } = await createTestCampus();
    const nextVideo = await uploadTestVideo(tomas);
    await createTestPost(tomas, { media: [nextVideo] });
    await createTestPost(tomas, { media: [await uploadTestVideo(tomas)] });

    const app = await renderApp(maya);

    const { cacheDirectory } = app.services.media;
    await waitFor(async () =>
      expect(await cacheDirectory.findFile(getCacheName(nextVideo, "full"))).toBeTruthy(),
    );
    expect(listVideoPlayers()).toHaveLength(1);
  });

  it("stops the one muted video when the tab is left", async () => {
    const app = await renderFeedWithVideos();

    await app.press("Chats");

    await waitFor(() => expect(listPlayingVideos()).toEqual([]));
  });

  it("plays a tapped video with sound in the viewer", async () => {
    const app = await renderFeedWithVideos();

    await app.press("Watch video full screen");

    await waitFor(() => expect(listPlayingVideos()).toMatchObject([{ muted: false }]));
  });
});
