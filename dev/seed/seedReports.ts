import { Timestamp } from "firebase-admin/firestore";
import { createCommentFields } from "@domain/feed/comment";
import { createPostFields } from "@domain/feed/post";
import type { ReportTarget } from "@domain/moderation/report";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@domain/time";
import { firestore } from "../../functions/src/core/firebase";
import { writeConversation, writeMessage } from "./chatWriters";
import { readContentKey, writeReport } from "./reportWriter";
import { uploadSeedPicture } from "./seedMedia";
import { getSeededIdentity, MODERATOR_HANDLE, NORTHFIELD, STUDENTS } from "./students";

const POST_ID = "reported-essay-advert";

function getDisplayName(handle: string): string {
  return STUDENTS.find((student) => student.handle === handle)?.displayName ?? handle;
}

/** Its three reports hide it. */
async function seedReportedPost(now: number): Promise<void> {
  const fields = createPostFields(getSeededIdentity("dev"), {
    text: "Why sit in here all night? EssayGenie writes it for you. 40% off with code DEV40, message me!!!",
    media: [await uploadSeedPicture("dev", "library")],
    isStory: false,
    audience: "university",
  });
  await firestore
    .doc(`posts/${POST_ID}`)
    .set({ ...fields, createdAt: Timestamp.fromMillis(now - 7 * HOUR_MS) });

  const target: ReportTarget = { targetType: "post", targetId: POST_ID, parentId: "" };
  await writeReport(getSeededIdentity("chloe"), target, {
    note: "Third time he has posted this advert this week.",
    createdAt: now - 6 * HOUR_MS,
  });
  await writeReport(getSeededIdentity("hana"), target, { createdAt: now - 5 * HOUR_MS });
  await writeReport(getSeededIdentity("omar"), target, {
    reason: "other",
    createdAt: now - 4 * HOUR_MS,
  });
}

async function seedReportedComment(now: number): Promise<void> {
  const targetId = "reported-insult";
  const text = "Only someone as thick as you would need this.";
  await firestore.doc(`posts/${POST_ID}/comments/${targetId}`).set({
    ...createCommentFields(getSeededIdentity("noah"), POST_ID, text),
    createdAt: Timestamp.fromMillis(now - 5 * HOUR_MS),
  });
  await writeReport(
    getSeededIdentity("dev"),
    { targetType: "comment", targetId, parentId: POST_ID },
    { reason: "harassment", createdAt: now - 3 * HOUR_MS },
  );
}

async function seedReportedMessage(now: number): Promise<void> {
  const sender = getSeededIdentity("felix");
  const recipient = getSeededIdentity("ines");
  const conversation = await writeConversation([sender, recipient]);
  const targetId = await writeMessage(
    conversation,
    sender,
    "You said you'd be in my film. I'll keep asking every hour until you say yes.",
    { id: "reported-message", sentAt: now - 2 * HOUR_MS },
  );
  const target: ReportTarget = { targetType: "message", targetId, parentId: conversation.id };
  await writeReport(recipient, target, {
    reason: "harassment",
    note: "I've said no four times.",
    contentKey: await readContentKey(recipient, target),
    createdAt: now - 90 * MINUTE_MS,
  });
}

async function seedDecisions(now: number): Promise<void> {
  const decisions = [
    ["dismiss", "plan", "noah", "other", 1],
    ["hide", "post", "dev", "spam", 2],
    ["suspendForWeek", "comment", "felix", "harassment", 20],
  ] as const;
  for (const [decision, targetType, authorId, reason, ageInDays] of decisions) {
    await firestore.doc(`moderationActions/seeded-${decision}`).set({
      universityId: NORTHFIELD.id,
      decision,
      targetType,
      targetId: `deleted-${targetType}`,
      parentId: "",
      moderatorId: MODERATOR_HANDLE,
      moderatorName: getDisplayName(MODERATOR_HANDLE),
      authorId,
      authorName: getDisplayName(authorId),
      reason,
      reportCount: 1,
      createdAt: Timestamp.fromMillis(now - ageInDays * DAY_MS),
    });
  }
}

export async function seedReports(now: number): Promise<void> {
  await seedReportedPost(now);
  await Promise.all([
    seedDecisions(now),
    seedReportedComment(now),
    seedReportedMessage(now),
    writeReport(
      getSeededIdentity("liwei"),
      { targetType: "user", targetId: "kwame", parentId: "" },
      { reason: "other", note: "The drums. It is 2 a.m.", createdAt: now - 25 * MINUTE_MS },
    ),
  ]);
}
