import { i18n } from "@/locales/i18n";
import { describeContent } from "./describeContent";

function describeEvent(event, senderId = "tomas") {
  const participants = { readerId: "maya", senderId, senderName: "Tomás", subjectName: "Priya" };
  return describeContent({ kind: "system", event }, participants).text;
}

afterEach(() => i18n.changeLanguage("en"));

it.each([
  ["Tomás added Priya", { type: "membersAdded", userIds: ["priya"] }, "tomas"],
  ["Tomás added you", { type: "membersAdded", userIds: ["maya"] }, "tomas"],
  ["You added 2 people", { type: "membersAdded", userIds: ["priya", "jonas"] }, "maya"],
  ["You're now an admin", { type: "adminPromoted", userId: "maya" }, "tomas"],
  [
    "Tomás renamed the group to “<b>{{name}}</b>”",
    { type: "groupRenamed", title: "<b>{{name}}</b>" },
    "tomas",
  ],
  [
    "Video call · 12:05",
    { type: "call", callKind: "video", outcome: "ended", durationSec: 725 },
    "maya",
  ],
])("words an event as: %s", (expectedText, event, senderId) => {
  expect(describeEvent(event, senderId)).toBe(expectedText);
});

it("words an event whose sender has not loaded", () => {
  const participants = { readerId: "maya", senderId: "tomas", senderName: "", subjectName: "" };
  const content = { kind: "system", event: { type: "memberLeft" } };

  expect(describeContent(content, participants).text).toBe("Someone left");
});

it("words an event in the reader's language", async () => {
  await i18n.changeLanguage("es");

  expect(describeEvent({ type: "memberLeft" })).toBe("Tomás salió");
});
