import { fireEvent, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { MAX_MESSAGE_LENGTH } from "@domain/chats/payload";
import { createMessageFields, writeMessageFields } from "../../../dev/seed/chatWriters";
import { tombstoneMessage } from "../../../functions/src/chats/messages";
import { firestore } from "../../../functions/src/core/firebase";
import { startChatClient } from "../../../test/support/chatClient";
import {
  createTestConversation,
  createTestDirectChat,
  createTestGroup,
  createTestMessage,
  listStoredMessages,
} from "../../../test/support/chatFactories";
import {
  createTestBlock,
  createTestCampus,
  createTestDevice,
} from "../../../test/support/factories";
import { renderAppAt } from "../../../test/support/renderAppAt";
import { waitUntil } from "../../../test/support/waitUntil";
import { createTypingReporter } from "./typing";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const QUESTION = "Are you coming on Friday?";

/** Maya's view of a direct chat that holds one message. */
async function renderDirectChat(senderName = "tomas", text = QUESTION) {
  const chat = await createTestDirectChat();
  const messageId = await createTestMessage(chat.conversation, chat[senderName], text);
  const app = await renderAppAt(`chats/${chat.conversation.id}`, chat.maya);
  await app.findByText(text);
  // This note appears when the history has loaded.
  await app.findByText(/^Messages are end-to-end encrypted/);
  return { ...chat, app, messageId };
}

async function chooseFromMenu(app, label) {
  fireEvent(await app.findByText(QUESTION), "longPress");
  await app.press(label);
}

async function swipeToReply(app, messageId) {
  fireGestureHandler(getByGestureTestId(`reply-${messageId}`), [
    { translationX: 0 },
    { translationX: 80 },
  ]);
  await app.findByRole("button", { name: "Cancel reply" });
}

describe("a message's actions", () => {
  it("sends a reply that names its target only inside the ciphertext", async () => {
    const { app, tomas, conversation, messageId } = await renderDirectChat();
    const partner = await startChatClient(tomas);
    await swipeToReply(app, messageId);

    await app.type("Message", "Yes");
    await app.press("Send");

    await waitUntil(() =>
      expect(partner.listMessages(conversation.id)[1].content.replyToId).toBe(messageId),
    );
    expect(JSON.stringify((await listStoredMessages(conversation.id))[1])).not.toContain(messageId);
  });

  it("stops quoting a message that is deleted during the reply", async () => {
    const { app, conversation, messageId } = await renderDirectChat();
    await swipeToReply(app, messageId);

    await tombstoneMessage(conversation.id, messageId);

    await app.findByText("Removed by a moderator");
    expect(app.queryByText(QUESTION)).toBeNull();
  });

  it("shows a reaction under its message", async () => {
    const { app } = await renderDirectChat();

    await chooseFromMenu(app, "React with 👍");

    expect(await app.findByLabelText("Reactions: 👍 1")).toBeOnTheScreen();
  });

  it("copies the text", async () => {
    const { app } = await renderDirectChat();

    await chooseFromMenu(app, "Copy");

    expect(setStringAsync).toHaveBeenCalledWith(QUESTION);
  });

  it("deletes the user's message for everyone", async () => {
    const { app, tomas, conversation } = await renderDirectChat("maya");
    const partner = await startChatClient(tomas);
    await partner.waitUntilCaughtUp();

    await chooseFromMenu(app, "Delete for everyone");
    await app.press("Delete");

    expect(await app.findByText("Message deleted")).toBeOnTheScreen();
    await waitUntil(() => expect(partner.listTexts(conversation.id)).toEqual(["deleted"]));
  });

  it("sends a failed message again when it is tapped", async () => {
    const { app, maya, tomas } = await renderDirectChat();
    // The server's device list lacks Maya's device, so the rules deny her messages.
    await createTestConversation([await createTestDevice(maya), tomas]);
    await app.type("Message", "Yes");
    await app.press("Send");
    await app.findByText("Failed");
    await createTestConversation([maya, tomas]);

    await app.press(/Tap to retry/);

    expect(await app.findByText("Sent")).toBeOnTheScreen();
  });
});

describe("the input bar", () => {
  it("keeps a draft across a restart", async () => {
    const { app, maya, conversation } = await renderDirectChat();
    const storedValue = () => app.disk.plainStorage.values.get("v1:chatDrafts");
    await app.type("Message", "Half a thought");
    await waitUntil(() => expect(storedValue()).toBeDefined());
    app.unmount();

    const restarted = await renderAppAt(`chats/${conversation.id}`, maya, { disk: app.disk });

    expect(await restarted.findByDisplayValue("Half a thought")).toBeOnTheScreen();
  });

  it("names the limit for a text that is too long", async () => {
    const { app } = await renderDirectChat();

    await app.type("Message", "a".repeat(MAX_MESSAGE_LENGTH + 1));

    expect(await app.findByText("Use 4000 characters or fewer.")).toBeOnTheScreen();
  });

  it("leads to the blocked users after the user blocks the partner", async () => {
    const { app, maya, tomas } = await renderDirectChat();
    await createTestBlock(maya, tomas);

    await app.press("Manage");

    expect(await app.findByRole("heading", { name: "Blocked users" })).toBeOnTheScreen();
  });

  it("does not disclose that the partner blocked the user", async () => {
    const { app, maya, tomas } = await renderDirectChat();

    await createTestBlock(tomas, maya);

    expect(await app.findByText("You can't message this account.")).toBeOnTheScreen();
  });

  it("is replaced by a note when the partner's account is deleted", async () => {
    const { app, tomas } = await renderDirectChat();

    await firestore.doc(`users/${tomas.userId}`).delete();

    expect(await app.findByText("You can't message this account.")).toBeOnTheScreen();
    expect(app.getByText("Deleted user")).toBeOnTheScreen();
  });
});

describe("a direct chat", () => {
  it("marks where the unread messages begin", async () => {
    const { maya, tomas, conversation } = await createTestDirectChat();
    await createTestMessage(conversation, tomas, QUESTION);
    const app = await renderAppAt("chats", maya);

    await app.press(/Tomás Ortega/);

    expect(await app.findByText("1 unread message")).toBeOnTheScreen();
  });

  it("shows that the partner is typing", async () => {
    const { app, tomas, conversation } = await renderDirectChat();
    const { session } = await startChatClient(tomas);

    // The first report can arrive with the listener's initial value, which is not typing.
    await waitFor(
      () => {
        createTypingReporter(session, conversation.id)();
        expect(app.getByText("typing…")).toBeOnTheScreen();
      },
      { interval: 500 },
    );
  });

  it("says that a corrupt message can't be shown", async () => {
    const { app, tomas, conversation } = await renderDirectChat();
    const fields = createMessageFields(conversation, tomas, "bad", { kind: "text", text: "Hello" });

    await writeMessageFields({ ...fields, ciphertext: "AAAA" }, { id: "bad" });

    expect(await app.findByText("This message can't be shown.")).toBeOnTheScreen();
    expect(app.getByText(QUESTION)).toBeOnTheScreen();
  });

  it("shows the key-changed notice for a key that the server did not announce", async () => {
    const { app, tomas, conversation } = await renderDirectChat();

    await createTestMessage(conversation, await createTestDevice(tomas), "It's me");

    expect(await app.findByText("Tomás Ortega's security key changed")).toBeOnTheScreen();
  });
});

describe("a chat with several members", () => {
  it("hides the messages of a blocked member", async () => {
    const { maya, tomas, priya } = await createTestCampus();
    const group = await createTestGroup([maya, tomas, priya]);
    await createTestMessage(group, tomas, "From Tomás");
    await createTestMessage(group, priya, "From Priya");
    await createTestBlock(maya, tomas);

    const app = await renderAppAt(`chats/${group.id}`, maya);

    await app.findByText("From Priya");
    await waitFor(() => expect(app.queryByText("From Tomás")).toBeNull());
  });

  it("marks the host's messages in a plan's chat", async () => {
    const { maya, tomas } = await createTestCampus();
    const chat = await createTestGroup([tomas, maya], { type: "plan" });
    await createTestMessage(chat, tomas, "Room 2B");

    const app = await renderAppAt(`chats/${chat.id}`, maya);

    expect(await app.findByText("Host")).toBeOnTheScreen();
  });

  it("stays readable for a member who is removed", async () => {
    const { maya, tomas } = await createTestCampus();
    const group = await createTestGroup([tomas, maya]);
    await createTestMessage(group, tomas, QUESTION);
    const app = await renderAppAt(`chats/${group.id}`, maya);
    await app.findByText(QUESTION);

    await createTestGroup([tomas], { id: group.id });

    expect(await app.findByText("You're no longer in this chat.")).toBeOnTheScreen();
    expect(app.getByText(QUESTION)).toBeOnTheScreen();
  });
});
