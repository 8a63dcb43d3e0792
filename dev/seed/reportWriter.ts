import { Timestamp } from "firebase-admin/firestore";
import { envelopeSchema, getMessageContext, getMessagePath } from "@domain/chats/message";
import { encodeBase64 } from "@domain/encoding";
import { getReportId, type Report, type ReportTarget } from "@domain/moderation/report";
import { unwrapContentKey } from "@/services/crypto/envelope";
import type { Identity } from "@/services/session/identity";
import { firestore } from "../../functions/src/core/firebase";
import { collectEvidence } from "../../functions/src/moderation/collectEvidence";
import { getKeyring } from "./chatWriters";

type ReportOptions = Partial<Pick<Report, "reason" | "note" | "contentKey" | "createdAt">>;

/** Writes an open report and its evidence, without waiting for the trigger. Resolves to its id. */
export async function writeReport(
  { userId: reporterId, universityId }: { userId: string; universityId: string },
  target: ReportTarget,
  { reason = "spam", note = "", contentKey = null, createdAt = Date.now() }: ReportOptions = {},
): Promise<string> {
  const reportId = getReportId(reporterId, target);
  await firestore.doc(`reports/${reportId}`).set({
    ...target,
    reporterId,
    universityId,
    reason,
    note,
    contentKey,
    state: "open",
    createdAt: Timestamp.fromMillis(createdAt),
  });
  await collectEvidence(reportId);
  return reportId;
}

/** The base64 key that `recipient`'s device would submit with a report of the message. */
export async function readContentKey(
  recipient: Identity,
  { parentId: conversationId, targetId: id }: ReportTarget,
): Promise<string> {
  const message = await firestore.doc(getMessagePath(conversationId, id)).get();
  const context = getMessageContext({ conversationId, id, senderId: message.get("senderId") });
  const envelope = envelopeSchema.parse(message.data());
  const contentKey = unwrapContentKey(getKeyring(recipient), context, envelope);
  if (!contentKey) throw new Error(`message ${id} has no key for deviceId ${recipient.deviceId}`);
  return encodeBase64(contentKey);
}
