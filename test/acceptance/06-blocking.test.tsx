import { assertFails } from "@firebase/rules-unit-testing";
import { doc, serverTimestamp, setDoc } from "firebase/firestore";
import { getMessagePath } from "@domain/chats/message";
import { getBlockId } from "@domain/friends/relationship";
import { openDirectConversation } from "@/features/chats/conversations";
import { createMessageFields } from "../../dev/seed/chatWriters";
import { firestore } from "../../functions/src/core/firebase";
import { createTestDirectChat, createTestGroup, createTestMessage } from "../support/chatFactories";
import { connectAs, matchRefusal, openTestSession } from "../support/clients";
import { createTestBlock, createTestCampus, createTestId } from "../support/factories";
import { createTestPost } from "../support/feedFactories";
import { renderApp } from "../support/renderApp";
import { renderAppAt } from "../support/renderAppAt";
import { waitUntil } from "../support/waitUntil";

it("shows not found to B after A blocks B from B's profile", async () => {
  const { maya, tomas } = await createTestCampus();
  const mayaApp = await renderAppAt(`people/${tomas.userId}`, maya);
  await mayaApp.press("More options");
  await mayaApp.press("Block");
  await mayaApp.findByText("Block Tomás Ortega?");
  await mayaApp.press("Block");
  await mayaApp.findByText("You blocked Tomás Ortega");
  const block = firestore.doc(`blocks/${getBlockId(maya.userId, tomas.userId)}`);
  await waitUntil(async () => expect((await block.get()).exists).toBe(true));
  mayaApp.unmount();

  const tomasApp = await renderAppAt(`people/${maya.userId}`, tomas);

  expect(await tomasApp.findByText("Profile not found")).toBeOnTheScreen();
  expect(tomasApp.queryByText(/Maya/)).toBeNull();
});

it("refuses B a new chat with A", async () => {
  const { maya, tomas } = await createTestCampus();
  await createTestBlock(maya, tomas);

  const conversation = openDirectConversation(await openTestSession(tomas), maya.userId);

  await expect(conversation).rejects.toMatchObject(matchRefusal("notFound"));
});

it("denies B a message in the chat that they already had", async () => {
  const { maya, tomas, conversation } = await createTestDirectChat();
  const database = connectAs(tomas);
  function sendText(id: string) {
    return setDoc(doc(database, getMessagePath(conversation.id, id)), {
      ...createMessageFields(conversation, tomas, id, { kind: "text", text: "Hello?" }),
      sentAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    });
  }
  await sendText(createTestId());

  await createTestBlock(maya, tomas);

  await assertFails(sendText(createTestId()));
});

it("takes A's open profile from B, and gives it back after the unblock", async () => {
  const { maya, tomas } = await createTestCampus();
  await firestore.doc(`profiles/${maya.userId}`).update({ headline: "Bouldering by night" });
  const app = await renderAppAt(`people/${maya.userId}`, tomas);
  await app.findByText("Bouldering by night");

  await createTestBlock(maya, tomas);
  expect(await app.findByText("Profile not found")).toBeOnTheScreen();

  await firestore.doc(`blocks/${getBlockId(maya.userId, tomas.userId)}`).delete();
  expect(await app.findByText("Bouldering by night")).toBeOnTheScreen();
});

it("takes A's post from B's open feed, and gives it back after the unblock", async () => {
  const { maya, tomas } = await createTestCampus();
  await createTestPost(maya, { text: "Library is packed today" });
  const app = await renderApp(tomas);
  await app.findByText("Library is packed today");

  await createTestBlock(maya, tomas);
  await waitUntil(() => expect(app.queryByText("Library is packed today")).toBeNull());

  await firestore.doc(`blocks/${getBlockId(maya.userId, tomas.userId)}`).delete();
  expect(await app.findByText("Library is packed today")).toBeOnTheScreen();
});

it("keeps their shared group, without A's messages for B", async () => {
  const { maya, tomas, priya } = await createTestCampus();
  const group = await createTestGroup([maya, tomas, priya]);
  await createTestMessage(group, maya, "Who took my oat milk");
  await createTestMessage(group, priya, "Bins go out tonight");
  const app = await renderAppAt(`chats/${group.id}`, tomas);
  await app.findByText("Who took my oat milk");

  await createTestBlock(maya, tomas);

  await waitUntil(() => expect(app.queryByText("Who took my oat milk")).toBeNull());
  expect(app.getByText("Bins go out tonight")).toBeOnTheScreen();
});
