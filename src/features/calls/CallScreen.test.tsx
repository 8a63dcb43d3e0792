import { fireEvent, waitFor } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { AccessibilityInfo, Platform } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { declineCallContract } from "@domain/calls/callables";
import { firestore } from "../../../functions/src/core/firebase";
import { createFakeCallMedia } from "../../../test/fakes/callMedia";
import { createFakeCallTransport } from "../../../test/fakes/callTransport";
import { createTestCall, readLatestCall } from "../../../test/support/callFactories";
import {
  createTestConversation,
  createTestDirectChat,
  createTestGroup,
} from "../../../test/support/chatFactories";
import { openTestSession } from "../../../test/support/clients";
import {
  createTestCampus,
  createTestDevice,
  suspendTestUser,
} from "../../../test/support/factories";
import { renderAppAt } from "../../../test/support/renderAppAt";
import { waitUntil } from "../../../test/support/waitUntil";
import { enterCall } from "./activeCall";

async function renderPhone(user, path = "", options = {}) {
  const callTransport = createFakeCallTransport(options);
  const app = await renderAppAt(path, user, { overrideServices: () => ({ callTransport }) });
  return { ...app, hardware: callTransport.hardware };
}

async function openConversation(user, conversation, options) {
  const app = await renderPhone(user, `chats/${conversation.id}`, options);
  await app.findByRole("button", { name: "Audio call" });
  return app;
}

/** Starts or joins the conversation's call from a phone without screens. */
async function callFromOtherPhone(user, conversation, kind = "audio") {
  const target = { conversationId: conversation.id, kind, title: null, partnerId: null };
  return enterCall(await openTestSession(user), createFakeCallMedia(), target);
}

async function answerCall(kind) {
  const { maya, tomas, conversation } = await createTestDirectChat();
  const app = await renderPhone(maya);
  const caller = await callFromOtherPhone(tomas, conversation, kind);
  await app.press("Answer");
  await app.findByRole("timer");
  return { app, caller, conversation };
}

describe("an incoming call", () => {
  it("rings over any screen until it is declined", async () => {
    const { maya, tomas, conversation } = await createTestDirectChat();
    const app = await renderPhone(maya);
    await createTestCall(conversation, [tomas]);
    await app.findByRole("heading", { name: "Tomás Ortega" });
    expect(app.hardware.isRinging).toBe(true);

    await app.press("Decline");

    expect(app.hardware.isRinging).toBe(false);
    await waitUntil(async () =>
      expect((await readLatestCall(conversation.id)).outcome).toBe("declined"),
    );
  });

  it("is announced to VoiceOver with its caller", async () => {
    const { maya, tomas, conversation } = await createTestDirectChat();
    const app = await renderPhone(maya);
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await createTestCall(conversation, [tomas]);

    await app.findByRole("heading", { name: "Tomás Ortega" });
    // TalkBack reads the live region instead.
    const expectedCount = Platform.OS === "ios" ? 1 : 0;
    // The daily token may be announced at the same time.
    const listCallAnnouncements = () =>
      announce.mock.calls.filter(([message]) => message === "Incoming audio call, Tomás Ortega");
    await waitFor(() => expect(listCallAnnouncements()).toHaveLength(expectedCount));
  });

  it("stops ringing on both devices and stays live when one answers and the other declines", async () => {
    const { maya, tomas } = await createTestCampus();
    const mayaTablet = await createTestDevice(maya);
    const conversation = await createTestConversation([maya, mayaTablet, tomas]);
    const [tablet, phone] = [await renderPhone(mayaTablet), await renderPhone(maya)];
    const caller = await callFromOtherPhone(tomas, conversation);
    await tablet.findByRole("button", { name: "Decline" });

    await phone.press("Answer");
    await waitFor(() => expect(tablet.hardware.isRinging).toBe(false));
    const { id: callId } = await readLatestCall(conversation.id);
    await (await openTestSession(mayaTablet)).call(declineCallContract, { callId });

    await phone.findByRole("timer");
    expect(phone.hardware.isRinging).toBe(false);
    expect(caller.store.getState().end).toBeNull();
    expect((await readLatestCall(conversation.id)).state).toBe("live");
  });
});

describe("a live call", () => {
  it("applies mute, speaker, camera and flip", async () => {
    const { app } = await answerCall("audio");
    for (const name of ["Mute", "Speaker", "Camera"]) {
      fireEvent.press(app.getByRole("switch", { name }));
    }
    await app.press("Flip");
    await waitFor(() =>
      expect(app.hardware).toMatchObject({
        isMuted: true,
        isSpeakerOn: true,
        isCameraOn: true,
        isFrontCamera: false,
      }),
    );
  });

  it("shows both pictures of a video call", async () => {
    const { app } = await answerCall("video");
    expect(await app.findByTestId("video-remote")).toBeOnTheScreen();
    expect(app.getByTestId("video-local")).toBeOnTheScreen();
  });

  it("continues while it is minimised", async () => {
    const { app } = await answerCall("audio");
    await app.press("Minimise call");
    await app.press("Return to call");
    expect(await app.findByRole("timer")).toBeOnTheScreen();
  });

  it("follows a drag while it is minimised", async () => {
    const { app } = await answerCall("audio");
    await app.press("Minimise call");
    const pill = await app.findByTestId("minimized-call");
    fireGestureHandler(getByGestureTestId("minimized-call-drag"), [
      { translationY: 0 },
      { translationY: 0 },
      { translationY: 120 },
    ]);
    await waitFor(() => expect(getAnimatedStyle(pill).transform).toEqual([{ translateY: 120 }]));
  });

  it("says so when the other person hangs up", async () => {
    const { app, caller } = await answerCall("audio");
    caller.hangUp();
    expect(await app.findByText(/^Call ended · \d:\d\d$/)).toBeOnTheScreen();
  });
});

describe("from a conversation", () => {
  it("says when the other person is on another call", async () => {
    const { maya, tomas, priya, conversation } = await createTestDirectChat();
    await createTestCall(await createTestConversation([tomas, priya]), [tomas, priya]);
    const app = await openConversation(maya, conversation);
    await app.press("Audio call");
    expect(await app.findByText("They're on another call")).toBeOnTheScreen();
  });

  it("joins a group's live call", async () => {
    const { maya, tomas, priya } = await createTestCampus();
    const group = await createTestGroup([maya, tomas, priya]);
    await createTestCall(group, [tomas, priya], { ringingIds: [] });
    const app = await openConversation(maya, group);
    await app.press("Join");
    expect(await app.findByLabelText("Priya Nair")).toBeOnTheScreen();
  });

  it("links to the system settings when the microphone is refused", async () => {
    const { maya, conversation } = await createTestDirectChat();
    const app = await openConversation(maya, conversation, { refusedPermission: "microphone" });
    await app.press("Audio call");
    await app.press("Open settings");
    expect(openSettings).toHaveBeenCalled();
  });

  it("rings without video when the camera is refused", async () => {
    const { maya, conversation } = await createTestDirectChat();
    const app = await openConversation(maya, conversation, { refusedPermission: "camera" });
    await app.press("Video call");
    await app.findByText("Ringing…");
    expect(app.getByText("Allow the camera to share your video.")).toBeOnTheScreen();
  });

  it("disables the buttons offline, and says why", async () => {
    const { maya, conversation } = await createTestDirectChat();
    const app = await openConversation(maya, conversation);
    app.setOnline(false);
    await app.findByRole("button", { name: "Audio call", disabled: true });
    expect(app.getByText("You're offline")).toBeOnTheScreen();
  });

  it("disables the buttons when the partner takes messages only from friends", async () => {
    const { maya, tomas, conversation } = await createTestDirectChat();
    await firestore.doc(`users/${tomas.userId}`).update({ messagePolicy: "friends" });
    const app = await openConversation(maya, conversation);
    expect(
      await app.findByRole("button", { name: "Audio call", disabled: true }),
    ).toBeOnTheScreen();
  });

  it("disables the buttons for a suspended user", async () => {
    const { maya, conversation } = await createTestDirectChat();
    await suspendTestUser(maya);
    const app = await openConversation(maya, conversation);
    expect(
      await app.findByRole("button", { name: "Video call", disabled: true }),
    ).toBeOnTheScreen();
  });
});
