import { Timestamp, type Transaction } from "firebase-admin/firestore";
import { onDocumentWritten } from "firebase-functions/firestore";
import { parseOptionalDocument } from "@domain/documents";
import { AUTO_HIDE_REPORT_COUNT } from "@domain/moderation/evidence";
import {
  getTargetKey,
  reportSchema,
  type Report,
  type ReportTarget,
} from "@domain/moderation/report";
import { firestore } from "../core/firebase";
import { getTargetReference, readReportedContent } from "./targets";

export function queryEvidence(universityId: string, target: ReportTarget) {
  return firestore
    .collection("reportEvidence")
    .where("universityId", "==", universityId)
    .where("targetKey", "==", getTargetKey(target));
}

async function shouldHidePost(transaction: Transaction, report: Report): Promise<boolean> {
  if (report.targetType !== "post") return false;
  const [post, earlierReports] = await Promise.all([
    transaction.get(getTargetReference(report)),
    transaction.get(queryEvidence(report.universityId, report).count()),
  ]);
  return !post.get("hidden") && earlierReports.data().count + 1 >= AUTO_HIDE_REPORT_COUNT;
}

/** Puts an open report in the moderators' queue, with a copy of what was reported. Idempotent. */
export function collectEvidence(reportId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const [reportSnapshot, evidence] = await Promise.all([
      transaction.get(firestore.doc(`reports/${reportId}`)),
      transaction.get(firestore.doc(`reportEvidence/${reportId}`)),
    ]);
    const report = parseOptionalDocument(reportSchema, reportSnapshot);
    if (report?.state !== "open" || evidence.exists) return;

    const content = await readReportedContent(transaction, report);
    if (!content) {
      transaction.update(reportSnapshot.ref, { state: "dismissed", contentKey: null });
      return;
    }
    const { authorId, ...preview } = content;
    const author = await transaction.get(firestore.doc(`users/${authorId}`));
    const didHidePost = await shouldHidePost(transaction, report);

    const { universityId, targetType, targetId, parentId, reason, note } = report;
    transaction.create(evidence.ref, {
      universityId,
      targetType,
      targetId,
      parentId,
      targetKey: getTargetKey(report),
      authorId,
      authorName: author.get("displayName") ?? "",
      authorHandle: author.get("handle") ?? "",
      reason,
      note,
      preview,
      mediaKeys: preview.media.map(({ key }) => key),
      deletedMediaKeys: [],
      didHidePost,
      createdAt: Timestamp.fromMillis(report.createdAt),
    });
    if (report.contentKey !== null) transaction.update(reportSnapshot.ref, { contentKey: null });
    if (didHidePost) transaction.update(getTargetReference(report), { hidden: true });
  });
}

export const queueReport = onDocumentWritten(
  { document: "reports/{reportId}", retry: true },
  async ({ data, params }) => {
    const wasOpened = data?.after.get("state") === "open" && data.before.get("state") !== "open";
    if (wasOpened) await collectEvidence(params.reportId);
  },
);
