import { z } from "zod";
import { mediaReferenceSchema } from "../media/mediaReference";
import { idSchema, timestampSchema } from "../schemas";
import { getTargetKey, reportReasonSchema, reportTargetSchema, type ReportReason } from "./report";

/** This many open reports hide a post until a moderator reviews it. */
export const AUTO_HIDE_REPORT_COUNT = 3;

/** The reported content as it was when it was reported. */
const previewSchema = z.object({ text: z.string(), media: z.array(mediaReferenceSchema) });
export type Preview = z.infer<typeof previewSchema>;

/**
 * `reportEvidence/{reportId}`: written by the server, and kept only while the report is open.
 * The university's moderators read it, except for a moderator who is the reported author.
 */
export const evidenceSchema = reportTargetSchema.extend({
  id: z.string(),
  universityId: idSchema,
  targetKey: z.string(),
  authorId: idSchema,
  authorName: z.string(),
  authorHandle: z.string(),
  reason: reportReasonSchema,
  note: z.string(),
  preview: previewSchema,
  /** The keys of `preview.media`. `removeMedia` keeps them in the store while this document exists. */
  mediaKeys: z.array(z.string()),
  /** The `mediaKeys` whose removal was put off. They leave the store when the report is resolved. */
  deletedMediaKeys: z.array(z.string()),
  /** This report hid the post, so dismissing it restores the post. */
  didHidePost: z.boolean(),
  createdAt: timestampSchema,
});
export type Evidence = z.infer<typeof evidenceSchema>;

/** The open reports of one target, which a moderator resolves together. */
export type ReportGroup = [Evidence, ...Evidence[]];

/** Keeps the order of `evidence`, within each group and between the groups. */
export function groupByTarget(evidence: Evidence[]): ReportGroup[] {
  const groups = new Map<string, ReportGroup>();
  for (const report of evidence) {
    const key = getTargetKey(report);
    const group = groups.get(key);
    if (group) group.push(report);
    else groups.set(key, [report]);
  }
  return [...groups.values()];
}

/** The reasons that `reports` give, the most frequent first. */
export function countReasons(
  reports: Pick<Evidence, "reason">[],
): { reason: ReportReason; count: number }[] {
  return reportReasonSchema.options
    .map((reason) => ({ reason, count: reports.filter((item) => item.reason === reason).length }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

/** One preview for each version of the content that was reported. */
export function listDistinctPreviews(
  reports: Pick<Evidence, "preview" | "mediaKeys">[],
): Preview[] {
  const entries = reports.map(
    ({ preview, mediaKeys }) => [JSON.stringify([preview.text, mediaKeys]), preview] as const,
  );
  return [...new Map(entries).values()];
}
