import { waitFor } from "@testing-library/react-native";
import { createDeviceDisk } from "../../dev/headless/headlessServices";
import { uploadSpanishVoiceNote } from "../../dev/seed/spanishVoiceNote";
import { createTestDirectChat, createTestMessage } from "../support/chatFactories";
import { renderConversation } from "../support/chatScreenSteps";

const ENGLISH_TRANSCRIPT =
  "Hi Maya. See you at eight on the terrace. Just bring a jacket, it gets cold up there.";

let chat;

async function receiveSpanishNote() {
  const content = await uploadSpanishVoiceNote(chat.tomas.userId);
  await createTestMessage(chat.conversation, chat.tomas, content);
}

beforeEach(async () => {
  chat = await createTestDirectChat();
  await receiveSpanishNote();
});

async function translateFirstNote(app) {
  await app.press("Translate");
  await app.press("Agree and translate");
}

it("shows an English transcript under a Spanish voice note", async () => {
  const app = await renderConversation(chat.conversation, chat.maya);

  await translateFirstNote(app);

  expect(await app.findByText(ENGLISH_TRANSCRIPT)).toBeOnTheScreen();
  expect(app.getByText("Translated from Spanish")).toBeOnTheScreen();
});

it("explains that the audio leaves the encrypted chat only the first time", async () => {
  const app = await renderConversation(chat.conversation, chat.maya);
  await translateFirstNote(app);
  await app.findByText(ENGLISH_TRANSCRIPT);
  await receiveSpanishNote();

  await app.press("Translate");

  await waitFor(() => expect(app.getAllByText(ENGLISH_TRANSCRIPT)).toHaveLength(2));
});

it("shows the transcript offline after a restart", async () => {
  const disk = createDeviceDisk();
  const app = await renderConversation(chat.conversation, chat.maya, { disk });
  await translateFirstNote(app);
  await app.findByText(ENGLISH_TRANSCRIPT);
  app.unmount();

  const restartedApp = await renderConversation(chat.conversation, chat.maya, {
    disk,
    isOnline: false,
  });

  expect(await restartedApp.findByText(ENGLISH_TRANSCRIPT)).toBeOnTheScreen();
});

it('says "Translation unavailable" on a failure, and translates on Retry', async () => {
  const app = await renderConversation(chat.conversation, chat.maya);
  await app.press("Translate");
  app.setOnline(false);
  await app.press("Agree and translate");
  await app.findByText("Translation unavailable");
  app.setOnline(true);

  await app.press("Retry");

  expect(await app.findByText(ENGLISH_TRANSCRIPT)).toBeOnTheScreen();
});
