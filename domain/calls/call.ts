import { z } from "zod";
import { publicKeySchema } from "../accounts/device";
import { idSchema, timestampSchema } from "../schemas";
import { MINUTE_MS, SECOND_MS } from "../time";

export const RING_TIMEOUT_MS = 45 * SECOND_MS;
export const MAX_PARTICIPANT_COUNT = 6;
export const HEARTBEAT_INTERVAL_MS = 15 * SECOND_MS;
/** A participant with no heartbeat for this long has left the call. */
export const HEARTBEAT_TIMEOUT_MS = MINUTE_MS;

export const callKindSchema = z.enum(["audio", "video"]);
export type CallKind = z.infer<typeof callKindSchema>;

const participantSchema = z.object({
  userId: idSchema,
  deviceId: idSchema,
  publicKey: publicKeySchema,
  /** New at every join, so that a phone that restarts and joins again gets new connections. */
  joinId: idSchema,
  lastSeenAt: timestampSchema,
});
export type Participant = z.infer<typeof participantSchema>;

/** `calls/{callId}`: written only by the server, read by `memberIds`. */
export const callSchema = z.object({
  id: idSchema,
  universityId: idSchema,
  conversationId: idSchema,
  /** The title of the group or plan. Null for a direct call. */
  title: z.string().nullable(),
  kind: callKindSchema,
  callerId: idSchema,
  /** Everyone who was rung or has taken part. */
  memberIds: z.array(idSchema),
  /** The users whose devices are ringing. */
  ringingIds: z.array(idSchema),
  /** In the order of joining. Empty once the call is over. */
  participants: z.array(participantSchema),
  state: z.enum(["ringing", "live", "ended", "missed"]),
  outcome: z.enum(["completed", "missed", "declined", "busy"]).nullable(),
  startedAt: timestampSchema,
  ringDeadline: timestampSchema,
  answeredAt: timestampSchema.nullable(),
  endedAt: timestampSchema.nullable(),
});
export type Call = z.infer<typeof callSchema>;
export type CallOutcome = NonNullable<Call["outcome"]>;

export function isCallActive(call: Call): boolean {
  return call.state === "ringing" || call.state === "live";
}

export function findParticipant(call: Call, userId: string): Participant | undefined {
  return call.participants.find((participant) => participant.userId === userId);
}

/** The time from the first answer to the end. Zero for a call that nobody answered. */
export function getCallDurationSec({ answeredAt, endedAt }: Call): number {
  if (answeredAt === null || endedAt === null) return 0;
  return Math.round((endedAt - answeredAt) / SECOND_MS);
}
