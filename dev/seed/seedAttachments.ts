import type { MessageContent } from "@domain/chats/payload";
import { getPairId } from "@domain/friends/relationship";
import { MINUTE_MS } from "@domain/time";
import { readConversation, writeMessage } from "./chatWriters";
import { uploadSeedPicture, uploadSeedVideo } from "./seedMedia";
import { uploadSpanishVoiceNote } from "./spanishVoiceNote";
import { getSeededIdentity } from "./students";

/** Continues the conversation of Maya and Tomás that `seedChats` began. */
export async function seedAttachments(now: number): Promise<void> {
  const [conversation, video, photo, voiceNote] = await Promise.all([
    readConversation(getPairId("maya", "tomas")),
    uploadSeedVideo("tomas", "concert"),
    uploadSeedPicture("tomas", "rooftop"),
    uploadSpanishVoiceNote("tomas"),
  ]);
  const messages: [minutesAgo: number, content: MessageContent][] = [
    [24, { kind: "video", media: video }],
    [21, { kind: "photo", media: photo }],
    [18, voiceNote],
  ];
  for (const [minutesAgo, content] of messages) {
    await writeMessage(conversation, getSeededIdentity("tomas"), content, {
      id: `tomas-${content.kind}`,
      sentAt: now - minutesAgo * MINUTE_MS,
    });
  }
}
