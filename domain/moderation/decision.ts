import { z } from "zod";
import type { Account } from "../accounts/account";
import { defineCallable } from "../callable";
import { idSchema, timestampSchema } from "../schemas";
import { DAY_MS } from "../time";
import { reportReasonSchema, reportTargetSchema } from "./report";

const TEMPORARY_SUSPENSION_MS = 7 * DAY_MS;

const decisionSchema = z.enum(["dismiss", "hide", "suspendForWeek", "suspendPermanently"]);
export type Decision = z.infer<typeof decisionSchema>;

/** Resolves every open report of one target. A suspension also hides the reported content. */
export const resolveReportsContract = defineCallable({
  name: "resolveReports",
  input: reportTargetSchema.extend({ decision: decisionSchema }),
  output: z.null(),
});

/** `moderationActions/{id}`: who decided what. It holds no content and names no reporter. */
export const moderationActionSchema = reportTargetSchema.extend({
  id: idSchema,
  universityId: idSchema,
  decision: decisionSchema,
  moderatorId: idSchema,
  moderatorName: z.string(),
  authorId: idSchema,
  authorName: z.string(),
  reason: reportReasonSchema,
  reportCount: z.int(),
  createdAt: timestampSchema,
});

export function isSuspension(decision: Decision): boolean {
  return decision === "suspendForWeek" || decision === "suspendPermanently";
}

/** The new `suspendedUntil`, where null is permanent. A week never replaces a permanent suspension. */
export function getSuspensionEnd(
  account: Pick<Account, "status" | "suspendedUntil">,
  decision: Decision,
  now: number,
): number | null {
  const isAlreadyPermanent = account.status === "suspended" && account.suspendedUntil === null;
  if (isAlreadyPermanent || decision === "suspendPermanently") return null;
  return now + TEMPORARY_SUSPENSION_MS;
}
