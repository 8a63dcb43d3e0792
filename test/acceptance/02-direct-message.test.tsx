import { firestore } from "../../functions/src/core/firebase";
import { createTestDirectChat } from "../support/chatFactories";
import { createTestCampus } from "../support/factories";
import { renderApp } from "../support/renderApp";
import { renderAppAt } from "../support/renderAppAt";

const TEXT = "Meet me by the clock tower";

it("delivers a first message live, and shows its sender Delivered and then Read", async () => {
  const { maya, tomas } = await createTestCampus();
  const sender = await renderApp(maya);
  await sender.press("Chats");
  await sender.press("New chat");
  await sender.type("Name or handle", "tomas");
  await sender.press(/Tomás Ortega/);
  await sender.type("Message", TEXT);
  // Only the app that was rendered last takes input, so the message is held until both are open.
  sender.setOnline(false);
  await sender.press("Send");
  const recipient = await renderApp(tomas);
  await recipient.press("Chats");
  await recipient.findByText("No chats yet");

  sender.setOnline(true);

  expect(await recipient.findByText(TEXT)).toBeOnTheScreen();
  await sender.findByText("Delivered");
  await recipient.press(/Maya Chen/);
  await sender.findByText("Read");
});

it("stores only ciphertext on the server", async () => {
  const { maya, conversation } = await createTestDirectChat();
  const app = await renderAppAt(`chats/${conversation.id}`, maya);

  await app.type("Message", TEXT);
  await app.press("Send");
  await app.findByText("Sent");

  const reference = firestore.doc(`conversations/${conversation.id}`);
  const collections = await Promise.all(
    (await reference.listCollections()).map((collection) => collection.get()),
  );
  const documents = [await reference.get(), ...collections.flatMap(({ docs }) => docs)];
  const [ciphertext] = documents.flatMap((document) => document.get("ciphertext") ?? []);
  expect(JSON.stringify(documents.map((document) => document.data()))).not.toContain("clock tower");
  expect(Buffer.from(ciphertext, "base64").toString("latin1")).not.toContain("clock tower");
});
