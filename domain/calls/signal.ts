import { z } from "zod";

/** What two ends of a media connection exchange to set it up. */
const negotiationSignalSchema = z.discriminatedUnion("type", [
  z.object({ type: z.enum(["offer", "answer"]), sdp: z.string() }),
  z.object({
    type: z.literal("candidate"),
    candidate: z.string(),
    sdpMid: z.string().nullable(),
    sdpMLineIndex: z.int().nullable(),
  }),
  z.object({ type: z.literal("restartRequest") }),
]);
export type NegotiationSignal = z.infer<typeof negotiationSignalSchema>;

/** The plaintext of a signal document. */
export const signalSchema = z.union([
  negotiationSignalSchema,
  z.object({ type: z.literal("mediaState"), isMuted: z.boolean(), isCameraOn: z.boolean() }),
]);
export type Signal = z.infer<typeof signalSchema>;
