import { z } from "zod";
import { createTextSchema, idSchema, timestampSchema } from "../schemas";

export const MAX_REPORT_NOTE_LENGTH = 500;

export const reportReasonSchema = z.enum(["spam", "harassment", "nudity", "other"]);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportFormSchema = z.object({
  reason: reportReasonSchema,
  note: createTextSchema(MAX_REPORT_NOTE_LENGTH),
});
export type ReportForm = z.infer<typeof reportFormSchema>;

export const reportTargetSchema = z.object({
  targetType: z.enum(["user", "post", "comment", "message", "plan"]),
  targetId: idSchema,
  /** The post of a comment or the conversation of a message. Empty for other targets. */
  parentId: z.union([idSchema, z.literal("")]),
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** `reports/{getReportId}`: written and read by the reporter. The server changes `state`. */
export const reportSchema = reportTargetSchema.extend({
  id: z.string(),
  reporterId: idSchema,
  universityId: idSchema,
  reason: reportReasonSchema,
  note: z.string(),
  /** The base64 key of a reported message. The server erases it once it has read the message. */
  contentKey: z.string().nullable(),
  state: z.enum(["open", "dismissed", "actioned"]),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** The same string for every report of one target. Ids contain no colon. */
export function getTargetKey({ targetType, parentId, targetId }: ReportTarget): string {
  return `${targetType}:${parentId}:${targetId}`;
}

/** One id for each reporter and target, so that a second open report cannot exist. */
export function getReportId(reporterId: string, target: ReportTarget): string {
  return `${reporterId}:${getTargetKey(target)}`;
}
