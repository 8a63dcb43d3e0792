import { z } from "zod";
import { defineCallable } from "../callable";

/** Gives the daily award unless the caller has it. `dayKey` is the day by the server's clock. */
export const claimDailyOpenContract = defineCallable({
  name: "claimDailyOpen",
  input: z.strictObject({}),
  output: z.object({ dayKey: z.string() }),
});
