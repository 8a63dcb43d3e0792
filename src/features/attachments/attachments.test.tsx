import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { uploadSpanishVoiceNote } from "../../../dev/seed/spanishVoiceNote";
import { tombstoneMessage } from "../../../functions/src/chats/messages";
import { fakeAudio, resetFakeAudio } from "../../../test/fakes/expoAudio";
import { createTestCall } from "../../../test/support/callFactories";
import {
  createTestDirectChat,
  createTestMessage,
  listStoredMessages,
} from "../../../test/support/chatFactories";
import { renderConversation } from "../../../test/support/chatScreenSteps";
import {
  createPickedPhoto,
  createPickedVideo,
  overridePicker,
  uploadTestPhoto,
} from "../../../test/support/mediaFactories";
import { waitUntil } from "../../../test/support/waitUntil";
import { CANCEL_DISTANCE } from "./useHoldGesture";

let maya, tomas, conversation;

beforeEach(async () => {
  resetFakeAudio();
  fakeAudio.durationMillis = 3000;
  ({ maya, tomas, conversation } = await createTestDirectChat());
});

function renderMayaChat(options) {
  return renderConversation(conversation, maya, options);
}

function expectStoredKinds(expectedKinds) {
  return waitUntil(async () => {
    const messages = await listStoredMessages(conversation.id);
    expect(messages.map(({ kind }) => kind)).toEqual(expectedKinds);
  });
}

describe("recording", () => {
  async function holdMicrophone(app) {
    fireEvent(app.getByRole("button", { name: "Record a voice note" }), "longPress");
    await app.findByText("0:03");
  }

  function releaseGesture(translationX) {
    const states = [State.BEGAN, State.ACTIVE, State.ACTIVE, State.END];
    const events = states.map((state) => ({ state, translationX }));
    act(() => fireGestureHandler(getByGestureTestId("holdToRecord"), events));
  }

  it("sends the note when the finger lifts", async () => {
    const app = await renderMayaChat();
    await holdMicrophone(app);

    releaseGesture(-10);

    await expectStoredKinds(["voice"]);
  });

  it("cancels the note when the finger slides left", async () => {
    const app = await renderMayaChat();
    await holdMicrophone(app);

    releaseGesture(-CANCEL_DISTANCE);

    await waitFor(() => expect(app.queryByText("0:03")).toBeNull());
    expect(app.queryByLabelText("Play voice note")).toBeNull();
    expect(fakeAudio.mode.allowsRecording).toBe(false);
  });

  it("records and sends with two taps", async () => {
    const app = await renderMayaChat();
    await app.press("Record a voice note");
    await app.findByText("0:03");

    await app.press("Send voice note");

    await expectStoredKinds(["voice"]);
  });

  it("asks before leaving, and then releases the microphone", async () => {
    const app = await renderMayaChat();
    await app.press("Record a voice note");
    await app.findByText("0:03");
    await app.press("Back");

    await app.press("Discard");

    await waitFor(() => expect(fakeAudio.mode.allowsRecording).toBe(false));
  });

  it("stops when a call rings, and keeps the note", async () => {
    const app = await renderMayaChat();
    await app.press("Record a voice note");
    await app.findByText("0:03");

    await createTestCall(conversation, [tomas]);

    await app.findByRole("button", { name: "Answer" });
    await waitFor(() => expect(fakeAudio.mode.allowsRecording).toBe(false));
    await app.press("Decline");
    expect(await app.findByRole("button", { name: "Send voice note" })).toBeOnTheScreen();
  });

  it("does not start during a call", async () => {
    const app = await renderMayaChat();
    await app.press("Audio call");
    await app.press("Minimise call");

    await app.press("Record a voice note");

    expect(await app.findByText(/until your call ends/)).toBeOnTheScreen();
    expect(fakeAudio.recorder.isRecording).toBe(false);
  });

  it("leads to the system settings when the microphone is refused", async () => {
    fakeAudio.isMicrophoneGranted = false;
    const app = await renderMayaChat();
    await app.press("Record a voice note");

    await app.press("Open settings");

    expect(openSettings).toHaveBeenCalled();
  });
});

describe("playback", () => {
  async function renderPlayingNote() {
    await createTestMessage(conversation, tomas, await uploadSpanishVoiceNote(tomas.userId));
    const app = await renderMayaChat();
    await app.press("Play voice note");
    await waitFor(() => expect(fakeAudio.players).toMatchObject([{ playing: true }]));
    return app;
  }

  it("seeks and changes speed", async () => {
    const app = await renderPlayingNote();

    fireEvent(app.getByLabelText("Playback position"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });
    await app.press(/^Playback speed/);

    expect(fakeAudio.players).toMatchObject([{ currentTime: 5, playbackRate: 1.5 }]);
  });

  it("stops a hands-free recording, and keeps it", async () => {
    await createTestMessage(conversation, tomas, await uploadSpanishVoiceNote(tomas.userId));
    const app = await renderMayaChat();
    await app.press("Record a voice note");
    await app.findByText("0:03");

    await app.press("Play voice note");

    await waitFor(() => expect(fakeAudio.recorder.isRecording).toBe(false));
    expect(app.getByLabelText("Send voice note")).toBeOnTheScreen();
  });

  it("stops when its message is deleted", async () => {
    await renderPlayingNote();
    const [message] = await listStoredMessages(conversation.id);

    await tombstoneMessage(conversation.id, message.id);

    await waitFor(() => expect(fakeAudio.players).toMatchObject([{ playing: false }]));
  });

  it("stops when the user leaves the chat", async () => {
    const app = await renderPlayingNote();

    await app.press("Back");

    await waitFor(() => expect(fakeAudio.players).toMatchObject([{ playing: false }]));
  });
});

describe("photos and videos", () => {
  async function pickFromLibrary(app) {
    await app.press("Attach a photo or video");
    await app.press("Photos and videos");
  }

  it("sends each picked item as a message, in order", async () => {
    const selection = [await createPickedPhoto(), createPickedVideo()];
    const app = await renderMayaChat({ overrideServices: overridePicker(async () => selection) });

    await pickFromLibrary(app);

    await expectStoredKinds(["photo", "video"]);
  });

  it("shows the progress of an upload", async () => {
    const photo = await createPickedPhoto();
    const upload = (_bytes, _key, onProgress) => new Promise(() => onProgress(0.5));
    const app = await renderMayaChat({
      overrideServices: ({ media }) => ({
        media: {
          ...media,
          picker: { pick: async () => [photo] },
          store: { ...media.store, upload },
        },
      }),
    });

    await pickFromLibrary(app);

    expect(await app.findByRole("progressbar", { name: "Uploading" })).toBeOnTheScreen();
  });

  it("names the limit for a video that is too long", async () => {
    const overrideServices = overridePicker(async () => [createPickedVideo(61)]);
    const app = await renderMayaChat({ overrideServices });

    await pickFromLibrary(app);

    expect(await app.findByText(/60 seconds/)).toBeOnTheScreen();
  });

  it("opens a received photo in the viewer", async () => {
    const media = await uploadTestPhoto(tomas);
    await createTestMessage(conversation, tomas, { kind: "photo", media });
    const app = await renderMayaChat();

    await app.press("Open photo");

    expect(await app.findByRole("button", { name: "Close" })).toBeOnTheScreen();
  });
});
