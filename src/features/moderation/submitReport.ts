import { doc, runTransaction, serverTimestamp } from "firebase/firestore";
import { getReportId, type ReportForm, type ReportTarget } from "@domain/moderation/report";
import { getMessageContentKey } from "@/features/chats/receiving/messageReader";
import { requireNetwork } from "@/services/session/requireNetwork";
import type { Session } from "@/services/session/session";

export type ReportOutcome = "sent" | "duplicate";

/** A report of a message hands the server that message's content key, and no other. */
export async function submitReport(
  session: Session,
  target: ReportTarget,
  form: ReportForm,
): Promise<ReportOutcome> {
  requireNetwork(session);
  const contentKey =
    target.targetType === "message"
      ? await getMessageContentKey(session, target.parentId, target.targetId)
      : null;
  const report = doc(session.firestore, "reports", getReportId(session.userId, target));
  return runTransaction(session.firestore, async (transaction) => {
    if ((await transaction.get(report)).get("state") === "open") return "duplicate";
    transaction.set(report, {
      ...target,
      ...form,
      reporterId: session.userId,
      universityId: session.universityId,
      contentKey,
      state: "open",
      createdAt: serverTimestamp(),
    });
    return "sent";
  });
}
