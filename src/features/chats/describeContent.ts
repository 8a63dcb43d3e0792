import type { SystemEvent } from "@domain/chats/systemEvent";
import type { IconRole } from "@/components/ui/iconGlyphs";
import { formatDuration } from "@/locales/formatTime";
import { i18n } from "@/locales/i18n";
import type { DisplayedMessage } from "./displayedMessages";

export interface Description {
  text: string;
  icon?: IconRole;
  isAlert?: boolean;
}

interface Participants {
  readerId: string;
  senderId: string;
  senderName: string;
  /** The name of the user whom `getEventSubjectId` returns. */
  subjectName: string;
}

const t = i18n.getFixedT(null, "chats");

/** The user whom an event is about, or the first of several. */
export function getEventSubjectId(event: SystemEvent): string | undefined {
  if (event.type === "membersAdded") return event.userIds[0];
  return "userId" in event ? event.userId : undefined;
}

function describeCall(
  event: Extract<SystemEvent, { type: "call" }>,
  isCaller: boolean,
): Description {
  const { callKind, outcome, durationSec } = event;
  const icon = callKind === "video" ? "video" : "call";
  if (outcome === "ended") {
    return {
      icon,
      text: t(`calls.${callKind}.ended`, { duration: formatDuration(durationSec ?? 0) }),
    };
  }
  const text = t(`calls.${callKind}.${outcome}`);
  return outcome === "missed" ? { icon: "missedCall", text, isAlert: !isCaller } : { icon, text };
}

function describeEvent(event: SystemEvent, participants: Participants): Description {
  const { readerId, senderId } = participants;
  // A name is empty until its user has loaded, which offline can be a long time.
  const name = participants.senderName || t("events.unknownName");
  const subject = participants.subjectName || t("events.unknownName");
  const voice = senderId === readerId ? "own" : "other";
  const subjectVoice = getEventSubjectId(event) === readerId ? "reader" : voice;

  switch (event.type) {
    case "call":
      return describeCall(event, senderId === readerId);
    case "keyChanged":
      return { icon: "key", text: t(`events.keyChanged.${voice}`, { name }) };
    case "groupRenamed":
      return { text: t(`events.groupRenamed.${voice}`, { name, title: event.title }) };
    case "membersAdded":
      return event.userIds.length === 1
        ? { text: t(`events.memberAdded.${subjectVoice}`, { name, subject }) }
        : { text: t(`events.membersAdded.${voice}`, { name, total: event.userIds.length }) };
    case "memberRemoved":
      return { text: t(`events.memberRemoved.${subjectVoice}`, { name, subject }) };
    case "adminPromoted": {
      const adminVoice = event.userId === readerId ? "own" : "other";
      return { icon: "admin", text: t(`events.adminPromoted.${adminVoice}`, { name: subject }) };
    }
    case "planChanged":
      return { icon: "announcement", text: t(`events.planChanged.${event.change}`) };
    case "planCancelled":
      return { icon: "cancelled", text: t("events.planCancelled"), isAlert: true };
    default:
      return { text: t(`events.${event.type}.${voice}`, { name }) };
  }
}

/** One line for a message, in the reader's language: for previews, quotes and system messages. */
export function describeContent(
  content: DisplayedMessage["content"],
  participants: Participants,
): Description {
  switch (content.kind) {
    case "text":
      return { text: content.text };
    case "reaction":
      return { text: content.emoji ?? "" };
    case "photo":
    case "video":
      return { icon: content.kind, text: t(`content.${content.kind}`) };
    case "voice": {
      const { durationSec } = "media" in content ? content.media : content.staged;
      const duration = formatDuration(durationSec ?? 0);
      return { icon: "microphone", text: t("content.voice", { duration }) };
    }
    case "system":
      return describeEvent(content.event, participants);
    case "deleted":
      return { icon: "block", text: t(`content.deleted.${content.deletedBy}`) };
    case "unreadable":
      return { icon: "locked", text: t(`content.unreadable.${content.reason}`) };
  }
}
