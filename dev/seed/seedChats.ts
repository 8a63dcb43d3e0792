import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/time";
import { writeConversation, writeMessage, writeReceipt } from "./chatWriters";
import { getSeededIdentity } from "./students";

/** The sender's handle, the text, and optionally the line that it answers and the other's reaction. */
type Line = [string, string, { replyTo?: number; reaction?: string }?];

interface DirectChat {
  handles: [string, string];
  lastMessageAgeMs: number;
  /** How many of the last lines their recipient has not read. */
  unreadCount?: number;
  lines: Line[];
}

const LINE_INTERVAL_MS = 2 * MINUTE_MS;

const DIRECT_CHATS: DirectChat[] = [
  {
    handles: ["maya", "tomas"],
    lastMessageAgeMs: 40 * MINUTE_MS,
    lines: [
      ["tomas", "Did you get anywhere with question 4?"],
      ["maya", "Eventually. The trick is to log both sides first"],
      ["maya", "This explains it better than the slides: https://stats.northfield.example/week6"],
      ["tomas", "You just saved my whole evening. I owe you a bag of oranges", { reaction: "😂" }],
      ["tomas", "Are you coming on Friday?"],
      ["maya", "Wouldn't miss it. What should I bring?", { replyTo: 4 }],
    ],
  },
  {
    handles: ["maya", "priya"],
    lastMessageAgeMs: 2 * HOUR_MS,
    lines: [
      ["priya", "Crit is over. The model survived, I nearly didn't"],
      ["maya", "Knew it would! Did they like the folding roof?"],
      ["priya", "The external examiner took a photo of it", { reaction: "🎉" }],
      ["priya", "Celebration coffee at five?"],
      ["maya", "See you at the terrace", { reaction: "❤️" }],
    ],
  },
  {
    handles: ["maya", "sofia"],
    lastMessageAgeMs: 5 * HOUR_MS,
    unreadCount: 2,
    lines: [
      ["maya", "How is the mural going?"],
      ["sofia", "Two walls down, one to go"],
      ["sofia", "Can I borrow your ladder-holding skills on Sunday?"],
    ],
  },
  {
    handles: ["maya", "jonas"],
    lastMessageAgeMs: 26 * HOUR_MS,
    lines: [
      ["jonas", "Clear skies on Thursday. The big telescope is coming out"],
      ["maya", "Will we actually see Saturn this time?"],
      ["jonas", "Rings and all. I'll call you when we're set up", { reaction: "👍" }],
    ],
  },
  {
    handles: ["maya", "amara"],
    lastMessageAgeMs: 3 * DAY_MS,
    lines: [
      ["amara", "You left your charger in the library. I'm holding it hostage"],
      ["maya", "Name your price"],
      ["amara", "One flat white and an hour of quizzing me on cranial nerves"],
      ["maya", "Deal"],
    ],
  },
  {
    handles: ["tomas", "noah"],
    lastMessageAgeMs: 90 * MINUTE_MS,
    unreadCount: 1,
    lines: [
      ["noah", "We're one short for five-a-side tonight"],
      ["tomas", "Only if I don't have to go in goal again"],
      ["noah", "About that…"],
    ],
  },
  {
    handles: ["tomas", "liwei"],
    lastMessageAgeMs: 2 * DAY_MS,
    lines: [
      ["liwei", "Ping-pong rematch. Best of five"],
      ["tomas", "I've been training. Loser buys the noodles", { reaction: "😮" }],
    ],
  },
];

async function seedDirectChat(chat: DirectChat, now: number): Promise<void> {
  const { handles, lines, lastMessageAgeMs, unreadCount = 0 } = chat;
  const [first, second] = handles;
  const getLineTime = (index: number) =>
    now - lastMessageAgeMs - (lines.length - 1 - index) * LINE_INTERVAL_MS;
  const conversation = await writeConversation(
    [getSeededIdentity(first), getSeededIdentity(second)],
    { createdAt: getLineTime(-1) },
  );
  const getLineId = (index: number) => `${conversation.id}-${index}`;

  const endTime = getLineTime(lines.length - 1);
  const lastSender = lines.at(-1)?.[0];
  for (const handle of handles) {
    const readAt = handle === lastSender ? endTime : getLineTime(lines.length - 1 - unreadCount);
    await writeReceipt(conversation.id, handle, readAt, endTime);
  }

  for (const [index, [handle, text, { replyTo, reaction } = {}]] of lines.entries()) {
    const id = getLineId(index);
    const sentAt = getLineTime(index);
    const replyToId = replyTo === undefined ? undefined : getLineId(replyTo);
    await writeMessage(
      conversation,
      getSeededIdentity(handle),
      { kind: "text", text, replyToId },
      { id, sentAt },
    );
    if (!reaction) continue;
    await writeMessage(
      conversation,
      getSeededIdentity(handle === first ? second : first),
      { kind: "reaction", targetId: id, emoji: reaction },
      { id: `${id}-reaction`, sentAt: sentAt + MINUTE_MS },
    );
  }
}

export async function seedChats(now: number): Promise<void> {
  await Promise.all(DIRECT_CHATS.map((chat) => seedDirectChat(chat, now)));
}
