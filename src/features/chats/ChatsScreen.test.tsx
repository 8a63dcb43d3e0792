import { fireEvent, waitFor } from "@testing-library/react-native";
import { firestore } from "../../../functions/src/core/firebase";
import {
  createTestDirectChat,
  createTestGroup,
  createTestMessage,
} from "../../../test/support/chatFactories";
import { renderAppAt } from "../../../test/support/renderAppAt";
import { waitUntil } from "../../../test/support/waitUntil";

/** Maya's list: a group with her own message, above an earlier unread message from Tomás. */
async function renderChatList() {
  const { maya, tomas, priya, conversation } = await createTestDirectChat();
  const group = await createTestGroup([maya, priya]);
  await createTestMessage(conversation, tomas, "Are you coming?");
  await createTestMessage(group, maya, "<b>{{name}}</b> took my oat milk");
  const app = await renderAppAt("chats", maya);
  await app.findByText("Are you coming?");
  await app.findByText("Tomás Ortega");
  const listTitles = () =>
    app.queryAllByText(/^(Tomás Ortega|Flat 12)$/).map((node) => node.props.children);
  return { app, maya, conversation, listTitles };
}

async function chooseForTomas(app, label) {
  fireEvent(app.getByText("Tomás Ortega"), "longPress");
  await app.press(label);
}

it("previews a group's latest message as typed, with its sender", async () => {
  const { app } = await renderChatList();

  expect(await app.findByText("You: <b>{{name}}</b> took my oat milk")).toBeOnTheScreen();
});

it("counts unread chats on the tab", async () => {
  const { app } = await renderChatList();

  expect(app.getByRole("tab", { name: "Chats" })).toHaveAccessibilityValue({ text: "1 unread" });
});

it("leaves a muted chat out of the tab's count", async () => {
  const { app } = await renderChatList();

  await chooseForTomas(app, "Mute");

  expect(app.getByRole("tab", { name: "Chats" })).not.toHaveAccessibilityValue({
    text: "1 unread",
  });
});

it("stores a pin that was set offline after reconnecting", async () => {
  const { app, maya, conversation } = await renderChatList();
  app.setOnline(false);
  await chooseForTomas(app, "Pin");

  app.setOnline(true);

  const settings = firestore.doc(`accounts/${maya.userId}/chatSettings/${conversation.id}`);
  await waitUntil(async () => expect((await settings.get()).get("isPinned")).toBe(true));
});

it("finds a chat by a name typed without its accent", async () => {
  const { app, listTitles } = await renderChatList();

  await app.type("Search chats", "TOMAS");

  await waitFor(() => expect(listTitles()).toEqual(["Tomás Ortega"]));
});

it("shows only groups under the Groups filter", async () => {
  const { app, listTitles } = await renderChatList();

  await app.press("Groups");

  await waitFor(() => expect(listTitles()).toEqual(["Flat 12"]));
});
