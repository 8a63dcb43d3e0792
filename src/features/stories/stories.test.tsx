import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getPairId } from "@domain/friends/relationship";
import { HOUR_MS, MINUTE_MS } from "@domain/time";
import { startChats } from "@/features/chats/chatEngine";
import { getThread } from "@/features/chats/threads";
import { firestore } from "../../../functions/src/core/firebase";
import { listVideoPlayers } from "../../../test/fakes/expoVideo";
import { addCleanup } from "../../../test/support/cleanup";
import { openTestSession } from "../../../test/support/clients";
import { createTestBlock, createTestCampus } from "../../../test/support/factories";
import { listShownImageUris } from "../../../test/support/imageQueries";
import { uploadTestPhoto, uploadTestVideo } from "../../../test/support/mediaFactories";
import { renderApp } from "../../../test/support/renderApp";
import { createTestStory, createTestStoryView } from "../../../test/support/storyFactories";
import { waitUntil } from "../../../test/support/waitUntil";

const TOMAS_UNSEEN = "New story from Tomás Ortega";
const PRIYA_UNSEEN = "New story from Priya Nair";

let maya;
let tomas;
let priya;
beforeEach(async () => {
  ({ maya, tomas, priya } = await createTestCampus());
});

function createAgedStory(author, ageMinutes, options) {
  return createTestStory(author, { createdAt: Date.now() - ageMinutes * MINUTE_MS, ...options });
}

/** A video story never advances by itself here, so a slow machine cannot outrun a test. */
async function createVideoStory(author, ageMinutes, text) {
  return createAgedStory(author, ageMinutes, { text, media: [await uploadTestVideo(author)] });
}

async function openStory(label = TOMAS_UNSEEN) {
  const app = await renderApp(maya);
  await app.press(label);
  await waitFor(() => expect(listVideoPlayers()).toMatchObject([{ playing: true }]));
  return { app, player: listVideoPlayers()[0] };
}

function waitForClose(app) {
  return waitFor(() => expect(app.queryByLabelText("Next story")).toBeNull());
}

describe("the stories bar", () => {
  it("shows one circle for each author, with unseen stories first", async () => {
    await createAgedStory(tomas, 50);
    await createAgedStory(tomas, 40);
    await createTestStoryView(maya, (await createAgedStory(priya, 1)).id);

    const app = await renderApp(maya);

    await waitFor(() =>
      expect(
        app.getAllByLabelText(/story from/).map((circle) => circle.props.accessibilityLabel),
      ).toEqual([TOMAS_UNSEEN, "Seen story from Priya Nair"]),
    );
  });

  it("drops a cached story that expired while the phone was offline", async () => {
    await createAgedStory(tomas, 23 * 60);
    await createAgedStory(priya, 1);
    const firstRun = await renderApp(maya);
    await firstRun.findByLabelText(TOMAS_UNSEEN);
    await firstRun.findByLabelText(PRIYA_UNSEEN);
    firstRun.unmount();
    const getRealTime = Date.now;
    const clock = jest.spyOn(Date, "now").mockImplementation(() => getRealTime() + 2 * HOUR_MS);
    addCleanup(() => clock.mockRestore());

    const app = await renderApp(maya, { disk: firstRun.disk, isOnline: false });

    await app.findByLabelText(PRIYA_UNSEEN);
    expect(app.getAllByLabelText(/story from/)).toHaveLength(1);
  });

  it("drops an author when the user blocks them", async () => {
    await createTestStory(tomas);
    const app = await renderApp(maya);
    await app.findByLabelText(TOMAS_UNSEEN);

    await createTestBlock(maya, tomas);

    await waitFor(() => expect(app.queryByLabelText(/story from/)).toBeNull());
  });
});

describe("the story viewer", () => {
  it("moves on from a photo by itself once it is showing", async () => {
    await createAgedStory(tomas, 2, { media: [await uploadTestPhoto(tomas)] });
    await createVideoStory(tomas, 1, "Second");
    const app = await renderApp(maya);
    await app.press(TOMAS_UNSEEN);
    await waitFor(() => expect(listShownImageUris(app)).toHaveLength(1));

    fireEvent(app.getByLabelText("Story photo"), "load", { nativeEvent: {} });

    expect(await app.findByText("Second")).toBeOnTheScreen();
  });

  it("plays a 20 s video to its end before the next story", async () => {
    await createVideoStory(tomas, 2, "First");
    await createVideoStory(tomas, 1, "Second");
    const { app, player } = await openStory();

    act(() => player.playUntil(19));
    expect(app.getByText("First")).toBeOnTheScreen();
    act(() => player.finish());
    expect(app.getByText("Second")).toBeOnTheScreen();
  });

  it("goes on to the next author at a tap", async () => {
    await createVideoStory(tomas, 1, "From Tomás");
    await createVideoStory(priya, 2, "From Priya");
    const { app } = await openStory();

    await app.press("Next story");

    expect(app.getByText("From Priya")).toBeOnTheScreen();
  });

  it("downloads the next story ahead of time", async () => {
    await createVideoStory(tomas, 2, "First");
    const { media } = await createAgedStory(tomas, 1, { media: [await uploadTestPhoto(tomas)] });
    const { app } = await openStory();

    await waitUntil(async () =>
      expect(await app.services.media.cacheDirectory.listFiles()).toContainEqual(
        expect.objectContaining({ name: expect.stringContaining(media[0].key.split("/")[1]) }),
      ),
    );
  });

  it("pauses while it is held", async () => {
    await createVideoStory(tomas, 1, "First");
    const { app, player } = await openStory();

    fireEvent(app.getByLabelText("Next story"), "longPress");

    expect(player.playing).toBe(false);
  });

  it("closes when it is dragged down", async () => {
    await createVideoStory(tomas, 1, "First");
    const { app } = await openStory();

    fireGestureHandler(getByGestureTestId("story-drag"), [
      { state: State.ACTIVE, translationY: 200 },
      { state: State.END, translationY: 200 },
    ]);

    await waitForClose(app);
  });

  it("moves on when the author deletes the story that is showing", async () => {
    const story = await createVideoStory(tomas, 2, "First");
    await createVideoStory(tomas, 1, "Second");
    const { app } = await openStory();

    await firestore.doc(`posts/${story.id}`).delete();

    expect(await app.findByText("Second")).toBeOnTheScreen();
  });

  it("records the view for the author", async () => {
    const story = await createVideoStory(tomas, 1, "First");
    const { player } = await openStory();

    act(() => player.playUntil(0.1));

    const view = firestore.doc(`posts/${story.id}/views/${maya.userId}`);
    await waitUntil(async () => expect((await view.get()).exists).toBe(true));
  });

  it("delivers a reply as a direct message that the author decrypts", async () => {
    const story = await createVideoStory(tomas, 1, "First");
    const authorSession = await openTestSession(tomas);
    startChats(authorSession);
    const { app } = await openStory();

    await app.type("Reply privately", "Save me a seat");
    await app.press("Send");

    const thread = getThread(authorSession, getPairId(maya.userId, tomas.userId));
    await waitUntil(() =>
      expect(thread.store.getState().messages).toMatchObject([
        { content: { kind: "text", text: "Save me a seat", storyId: story.id } },
      ]),
    );
  });

  it("keeps a typed reply when the story is tapped", async () => {
    await createVideoStory(tomas, 2, "First");
    await createVideoStory(tomas, 1, "Second");
    const { app } = await openStory();
    await app.type("Reply privately", "Save me a");

    await app.press("Next story");

    expect(app.getByDisplayValue("Save me a")).toBeOnTheScreen();
  });
});

describe("the author's own story", () => {
  it("lists who has seen it", async () => {
    const story = await createVideoStory(maya, 1, "Mine");
    await createTestStoryView(priya, story.id);
    const { app } = await openStory("Watch your story");

    await app.press("1 view");

    expect(await app.findByText("Priya Nair")).toBeOnTheScreen();
  });

  it("is deleted after a confirmation", async () => {
    const story = await createVideoStory(maya, 1, "Mine");
    const { app } = await openStory("Watch your story");

    await app.press("Delete story");
    await app.press("Delete");

    await waitForClose(app);
    await waitUntil(async () =>
      expect((await firestore.doc(`posts/${story.id}`).get()).exists).toBe(false),
    );
  });
});
