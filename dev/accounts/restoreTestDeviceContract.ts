import { z } from "zod";
import { defineCallable } from "@domain/callable";
import { idSchema } from "@domain/schemas";

/** Links a seeded device again after a sign-out. Refusal: `notFound`, after account deletion. */
export const restoreTestDeviceContract = defineCallable({
  name: "restoreTestDevice",
  input: z.object({ userId: idSchema, deviceId: idSchema }),
  output: z.null(),
});
