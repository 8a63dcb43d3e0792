import { join } from "node:path";
import type { Page } from "playwright-core";
import { getPairId } from "@domain/friends/relationship";
import { HOUR_MS, MINUTE_MS } from "@domain/time";
import { firestore } from "../../../functions/src/core/firebase";
import { writeConversation, writeMessage } from "../../seed/chatWriters";
import { uploadSeedPicture, uploadSeedVideo } from "../../seed/seedMedia";
import { uploadSpanishVoiceNote } from "../../seed/spanishVoiceNote";
import { getSeededIdentity } from "../../seed/students";
import type { Scene } from "../scene";

// A conversation of its own, so that sending here leaves the seeded chats as they are.
const CONVERSATION_ID = getPairId("ines", "tomas");
const VISIT = { login: "ines", path: `/chats/${CONVERSATION_ID}` };

async function writeChat(): Promise<void> {
  const [ines, tomas] = [getSeededIdentity("ines"), getSeededIdentity("tomas")];
  const now = Date.now();
  const earlierMessages = await firestore
    .collection(`conversations/${CONVERSATION_ID}/messages`)
    .get();
  await Promise.all(earlierMessages.docs.map(({ ref }) => ref.delete()));
  const conversation = await writeConversation([ines, tomas], { createdAt: now - HOUR_MS });
  const media = await uploadSeedPicture("tomas", "rooftop");
  const voiceNote = await uploadSpanishVoiceNote("tomas");
  const getOptions = (minutesAgo: number) => ({ sentAt: now - minutesAgo * MINUTE_MS });
  await writeMessage(conversation, tomas, "Are you coming on Friday?", getOptions(9));
  await writeMessage(conversation, ines, "Wouldn't miss it. What should I bring?", getOptions(8));
  await writeMessage(conversation, tomas, { kind: "photo", media }, getOptions(6));
  await writeMessage(conversation, tomas, voiceNote, getOptions(5));
}

async function writeChatWithVideo(): Promise<void> {
  await writeChat();
  const tomas = getSeededIdentity("tomas");
  const conversation = await writeConversation([getSeededIdentity("ines"), tomas]);
  await writeMessage(conversation, tomas, { kind: "video", media: await uploadSeedVideo("tomas") });
}

function holdRequests(page: Page, functionName: string) {
  return page.route(`**/${functionName}`, () => {});
}

export const scenes: Scene[] = [
  {
    name: "voice-note",
    ...VISIT,
    prepare: writeChat,
    async play({ page, capture, press, waitForText, t }) {
      await waitForText(t("attachments:translation.translate"));
      await capture("received");
      await press(t("attachments:translation.translate"));
      await capture("consent");
      await page.route("**/translateVoiceNote", (route) => route.abort());
      await press(t("attachments:translation.consent.confirm"));
      await waitForText(t("attachments:translation.unavailable"));
      await capture("unavailable");
      await page.unroute("**/translateVoiceNote");
      await press(t("actions.retry"));
      await waitForText(t("attachments:translation.translatedFrom.es"));
      await press(t("attachments:voice.play"));
      await waitForText(/^0:0[2-6]$/);
      // The note would end before every picture is taken.
      await press(t("attachments:voice.pause"));
      await capture("translated");
    },
  },
  {
    name: "voice-recorder",
    ...VISIT,
    prepare: writeChat,
    async play({ page, capture, press, t }) {
      const microphone = page.getByRole("button", { name: t("attachments:recorder.record") });
      const timer = page.getByRole("timer").filter({ hasText: /0:0[2-9]/ });
      await microphone.press("Enter");
      await capture("denied");
      await press(t("actions.notNow"));
      await page.context().grantPermissions(["microphone"]);
      await microphone.hover();
      await page.mouse.down();
      await timer.waitFor();
      await capture("held");
      await page.mouse.up();
      await page
        .getByRole("button", { name: t("attachments:voice.play") })
        .nth(1)
        .waitFor();
      await microphone.press("Enter");
      await timer.waitFor();
      await capture("hands-free");
      await press(t("attachments:recorder.discard"));
    },
  },
  {
    name: "attachment",
    ...VISIT,
    prepare: writeChatWithVideo,
    async play({ page, capture, press, t }) {
      await page.getByRole("button", { name: t("attachments:visual.playVideo") }).waitFor();
      await capture("video");
      await press(t("attachments:attach.open"));
      await capture("sources");
      await holdRequests(page, "signMediaUpload");
      const fileChooser = page.waitForEvent("filechooser");
      await press(t("attachments:attach.library"));
      await (await fileChooser).setFiles(join(__dirname, "../../seed/assets/court.mp4"));
      await page.getByRole("progressbar", { name: t("attachments:visual.uploading") }).waitFor();
      await capture("uploading");
    },
  },
];
