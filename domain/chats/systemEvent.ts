import { z } from "zod";
import { idSchema } from "../schemas";

/**
 * What a system message reports. The user who caused it is the message's `senderId`.
 * The server stores it unencrypted, and the app words it in the reader's language.
 */
export const systemEventSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("keyChanged"), publicKeys: z.array(z.string()) }),
  z.object({ type: z.literal("groupCreated") }),
  z.object({ type: z.literal("groupRenamed"), title: z.string() }),
  z.object({ type: z.literal("membersAdded"), userIds: z.array(idSchema) }),
  z.object({ type: z.literal("memberRemoved"), userId: idSchema }),
  z.object({ type: z.literal("memberJoined") }),
  z.object({ type: z.literal("memberLeft") }),
  z.object({ type: z.literal("adminPromoted"), userId: idSchema }),
  z.object({
    type: z.literal("call"),
    callKind: z.enum(["audio", "video"]),
    outcome: z.enum(["ended", "missed", "declined"]),
    durationSec: z.number().nullable(),
  }),
  z.object({ type: z.literal("planCreated") }),
  z.object({ type: z.literal("planChanged"), change: z.enum(["time", "place", "details"]) }),
  z.object({ type: z.literal("planCancelled") }),
]);
export type SystemEvent = z.infer<typeof systemEventSchema>;
