import { z } from "zod";
import { defineCallable } from "../callable";
import { idSchema } from "../schemas";

const planInputSchema = z.object({ planId: idSchema });

/** Refuses with `planFull`, `planClosed` or `removedFromPlan`. */
export const joinPlanContract = defineCallable({
  name: "joinPlan",
  input: planInputSchema,
  output: z.null(),
});

/** Also leaves the chat of a past or cancelled plan. Refuses with `hostCannotLeave`. */
export const leavePlanContract = defineCallable({
  name: "leavePlan",
  input: planInputSchema,
  output: z.null(),
});

/** For the host. The attendee cannot join that plan again. */
export const removeAttendeeContract = defineCallable({
  name: "removeAttendee",
  input: planInputSchema.extend({ userId: idSchema }),
  output: z.null(),
});

export const cancelPlanContract = defineCallable({
  name: "cancelPlan",
  input: planInputSchema,
  output: z.null(),
});
