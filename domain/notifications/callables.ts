import { z } from "zod";
import { defineCallable } from "../callable";
import { pushTokenSchema } from "./push";

export const MAX_LISTED_NOTIFICATION_COUNT = 100;

export const registerPushTokenContract = defineCallable({
  name: "registerPushToken",
  input: pushTokenSchema,
  output: z.null(),
});

/** Marks the caller's notifications that were created at or before `upTo`. */
export const markNotificationsReadContract = defineCallable({
  name: "markNotificationsRead",
  input: z.object({ upTo: z.number().min(0).max(Number.MAX_SAFE_INTEGER) }),
  output: z.null(),
});
