import { z } from "zod";
import { defineCallable } from "../callable";
import { idSchema } from "../schemas";
import { callKindSchema } from "./call";

const iceServerSchema = z.object({
  urls: z.array(z.string()),
  username: z.string(),
  credential: z.string(),
});
export type IceServer = z.infer<typeof iceServerSchema>;

const callIdSchema = z.object({ callId: idSchema });

const admissionSchema = z.object({
  callId: idSchema,
  joinId: idSchema,
  iceServers: z.array(iceServerSchema),
});
/** What a device needs to take part in a call. */
export type Admission = z.infer<typeof admissionSchema>;

/** Joins the conversation's call if it has one, so two people who call each other are connected. */
export const startCallContract = defineCallable({
  name: "startCall",
  input: z.object({ conversationId: idSchema, kind: callKindSchema }),
  output: admissionSchema,
});

export const answerCallContract = defineCallable({
  name: "answerCall",
  input: callIdSchema,
  output: admissionSchema,
});

export const declineCallContract = defineCallable({
  name: "declineCall",
  input: callIdSchema,
  output: z.null(),
});

/** `joinId` keeps a late request from ending the same user's next join. */
export const leaveCallContract = defineCallable({
  name: "leaveCall",
  input: callIdSchema.extend({ joinId: idSchema }),
  output: z.null(),
});

/** Applies the call's timeouts by the server's clock. From a participant, it is a heartbeat too. */
export const refreshCallContract = defineCallable({
  name: "refreshCall",
  input: callIdSchema,
  output: z.object({ ringRemainingMs: z.number() }),
});
