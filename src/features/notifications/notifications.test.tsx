import { act, fireEvent, waitFor } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { getBackendAddress } from "../../../dev/backend/environment";
import { createLocalPush } from "../../../dev/push/localPush";
import { firestore } from "../../../functions/src/core/firebase";
import { createTestDirectChat, createTestMessage } from "../../../test/support/chatFactories";
import { createTestBlock, createTestCampus } from "../../../test/support/factories";
import { createTestPost } from "../../../test/support/feedFactories";
import { createTestNotification, hasPushToken } from "../../../test/support/notificationFactories";
import { createTestPlan } from "../../../test/support/planFactories";
import { renderAppAt } from "../../../test/support/renderAppAt";
import { waitUntil } from "../../../test/support/waitUntil";

function openPath(user, path, push) {
  return renderAppAt(path, user, { overrideServices: () => (push ? { push } : {}) });
}

describe("the notification centre", () => {
  it("clears the bell's count once it has been opened", async () => {
    const { maya, tomas } = await createTestCampus();
    await createTestNotification(maya, tomas);
    const app = await openPath(maya, "");
    const getCountText = () => app.getByLabelText("Notifications").props.accessibilityValue.text;
    await waitFor(() => expect(getCountText()).toBe("1 unread"));

    await app.press("Notifications");
    await app.findByText("Tomás Ortega liked your post");
    await app.press("Back");

    await waitFor(() => expect(getCountText()).toBeUndefined());
  });

  it("shows the likes of one post as one row", async () => {
    const { maya, tomas, priya } = await createTestCampus();
    await createTestNotification(maya, tomas, { targetId: "post", createdAt: 1000 });
    await createTestNotification(maya, priya, { targetId: "post", createdAt: 2000 });
    const app = await openPath(maya, "notifications");
    expect(await app.findByText("Priya Nair and 1 other liked your post")).toBeOnTheScreen();
  });

  it("opens the post of a comment", async () => {
    const { maya, tomas } = await createTestCampus();
    const post = await createTestPost(maya, { text: "Found a quiet corner" });
    await createTestNotification(maya, tomas, { type: "comment", targetId: post.id });
    const app = await openPath(maya, "notifications");
    await app.press(/commented on your post/);
    expect(await app.findByText("Found a quiet corner")).toBeOnTheScreen();
  });

  it("shows a plan's title as typed", async () => {
    const { maya, tomas } = await createTestCampus();
    await createTestNotification(maya, tomas, {
      type: "planCancelled",
      subject: "<b>{{name}}</b>",
    });
    const app = await openPath(maya, "notifications");
    expect(await app.findByText("Tomás Ortega cancelled <b>{{name}}</b>")).toBeOnTheScreen();
  });

  it("leaves out a blocked user", async () => {
    const { maya, tomas } = await createTestCampus();
    await createTestNotification(maya, tomas);
    await createTestBlock(maya, tomas);
    const app = await openPath(maya, "notifications");
    expect(await app.findByText("All quiet for now")).toBeOnTheScreen();
  });
});

describe("push", () => {
  it("shows a message as a banner that opens its chat", async () => {
    const { maya, tomas, conversation } = await createTestDirectChat();
    const app = await openPath(maya, "", createLocalPush(getBackendAddress(), "granted"));
    await waitUntil(async () => expect(await hasPushToken(maya)).toBe(true));
    await createTestMessage(conversation, tomas, "Lunch at one?");
    await app.press(/New message/);
    expect(await app.findByText("Lunch at one?")).toBeOnTheScreen();
  });

  it("shows no banner for the chat that is open", async () => {
    const { maya, conversation } = await createTestDirectChat();
    const push = { register: async () => null, onMessage: jest.fn(() => () => {}) };
    const app = await openPath(maya, `chats/${conversation.id}`, push);
    await app.findByRole("button", { name: "Audio call" });
    const [[handleMessage]] = push.onMessage.mock.calls;
    const target = { type: "message", targetId: conversation.id };
    act(() => handleMessage({ title: "Tomás", body: "New message", target, isTapped: false }));
    expect(app.queryByText("New message")).toBeNull();
  });

  it("opens the plan whose reminder launched the app", async () => {
    const { maya, tomas } = await createTestCampus();
    const plan = await createTestPlan(tomas, { description: "Bring past papers" });
    const target = { type: "planReminder", targetId: plan.id };
    const app = await openPath(maya, "", {
      register: async () => null,
      onMessage(handleMessage) {
        handleMessage({ title: "", body: "", target, isTapped: true });
        return () => {};
      },
    });
    expect(await app.findByText("Bring past papers")).toBeOnTheScreen();
  });
});

describe("notification settings", () => {
  it("saves a category that is switched off", async () => {
    const { maya } = await createTestCampus();
    const app = await openPath(maya, "settings/notifications");
    fireEvent(await app.findByLabelText("Likes"), "valueChange", false);
    const settings = firestore.doc(`notificationSettings/${maya.userId}`);
    await waitUntil(async () => expect((await settings.get()).data()).toEqual({ likes: false }));
  });

  it("registers the device when alerts are turned on", async () => {
    const { maya } = await createTestCampus();
    const app = await openPath(maya, "settings/notifications");
    await app.press("Turn on alerts");
    await waitUntil(async () => expect(await hasPushToken(maya)).toBe(true));
  });

  it("links to the system settings when permission is refused", async () => {
    const { maya } = await createTestCampus();
    const push = createLocalPush(getBackendAddress(), "refused");
    const app = await openPath(maya, "settings/notifications", push);
    await app.press("Turn on alerts");
    await app.press("Open settings");
    expect(openSettings).toHaveBeenCalled();
  });
});
