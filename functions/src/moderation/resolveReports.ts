import { Timestamp, type QuerySnapshot, type Transaction } from "firebase-admin/firestore";
import { accountSchema, type Account } from "@domain/accounts/account";
import { parseDocument, parseOptionalDocument } from "@domain/documents";
import {
  getSuspensionEnd,
  isSuspension,
  resolveReportsContract,
  type Decision,
} from "@domain/moderation/decision";
import { countReasons, evidenceSchema, type ReportGroup } from "@domain/moderation/evidence";
import type { ReportReason, ReportTarget } from "@domain/moderation/report";
import { tombstoneMessage } from "../chats/messages";
import { createAccountCallable } from "../core/callables";
import { firestore } from "../core/firebase";
import { createRefusal } from "../core/refusal";
import type { FunctionServices } from "../FunctionServices";
import { removeMedia } from "../media/removeMedia";
import { queryEvidence } from "./collectEvidence";
import { getTargetReference } from "./targets";

/** A moderator's own case looks like one that does not exist. */
function parseReports(evidence: QuerySnapshot, moderator: Account): ReportGroup {
  const [first, ...others] = evidence.docs.map((report) => parseDocument(evidenceSchema, report));
  if (!first || first.authorId === moderator.id) {
    throw createRefusal("notFound", "the target has no open report that the caller may resolve");
  }
  return [first, ...others];
}

/** Changes a target that still exists. A message is erased by `tombstoneMessage` instead. */
function updateTarget(transaction: Transaction, reports: ReportGroup, decision: Decision): void {
  const [{ targetType, targetId }] = reports;
  const target = getTargetReference(reports[0]);
  if (decision === "dismiss") {
    if (reports.some((report) => report.didHidePost)) transaction.update(target, { hidden: false });
  } else if (targetType === "user") {
    transaction.update(target, { avatar: null });
    transaction.update(firestore.doc(`profiles/${targetId}`), {
      cover: null,
      headline: "",
      links: [],
    });
  } else if (targetType !== "message") {
    transaction.update(target, { hidden: true });
  }
}

interface Resolution {
  moderator: Account;
  target: ReportTarget;
  decision: Decision;
  now: number;
}

function suspendAccount(
  transaction: Transaction,
  account: Account,
  reason: ReportReason,
  { decision, now }: Resolution,
): void {
  const suspensionEnd = getSuspensionEnd(account, decision, now);
  transaction.update(firestore.doc(`accounts/${account.id}`), {
    status: "suspended",
    suspendedUntil: suspensionEnd === null ? null : Timestamp.fromMillis(suspensionEnd),
    suspensionReason: reason,
  });
}

async function applyResolution(transaction: Transaction, resolution: Resolution): Promise<void> {
  const { moderator, target, decision, now } = resolution;
  const evidence = await transaction.get(queryEvidence(moderator.universityId, target));
  const reports = parseReports(evidence, moderator);
  const [{ authorId, authorName, reason: firstReason }] = reports;
  const [targetSnapshot, authorSnapshot, moderatorUser] = await Promise.all([
    transaction.get(getTargetReference(target)),
    transaction.get(firestore.doc(`accounts/${authorId}`)),
    transaction.get(firestore.doc(`users/${moderator.id}`)),
  ]);
  const author = parseOptionalDocument(accountSchema, authorSnapshot);
  const reason = countReasons(reports)[0]?.reason ?? firstReason;

  if (targetSnapshot.exists) updateTarget(transaction, reports, decision);
  if (isSuspension(decision) && author && author.status !== "deleted") {
    suspendAccount(transaction, author, reason, resolution);
  }
  for (const { id, ref } of evidence.docs) {
    transaction.delete(ref);
    transaction.update(firestore.doc(`reports/${id}`), {
      state: decision === "dismiss" ? "dismissed" : "actioned",
    });
  }
  transaction.create(firestore.collection("moderationActions").doc(), {
    ...target,
    universityId: moderator.universityId,
    decision,
    moderatorId: moderator.id,
    moderatorName: moderatorUser.get("displayName") ?? "",
    authorId,
    authorName,
    reason,
    reportCount: reports.length,
    createdAt: Timestamp.fromMillis(now),
  });
}

export function createResolveReports(services: Pick<FunctionServices, "mediaStorage">) {
  return createAccountCallable(
    resolveReportsContract,
    async ({ decision, ...target }, { account: moderator, now }) => {
      if (moderator.role !== "moderator") {
        throw createRefusal("forbidden", "resolveReports requires the role moderator");
      }
      // First, so that a failure leaves the reports open for another attempt.
      if (target.targetType === "message" && decision !== "dismiss") {
        const evidence = await queryEvidence(moderator.universityId, target).get();
        const [{ authorId, preview }] = parseReports(evidence, moderator);
        await tombstoneMessage(target.parentId, target.targetId);
        await removeMedia(services, authorId, preview.media);
      }
      await firestore.runTransaction((transaction) =>
        applyResolution(transaction, { moderator, target, decision, now }),
      );
      return null;
    },
  );
}
