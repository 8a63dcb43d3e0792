import { onCall } from "firebase-functions/https";
import { z } from "zod";
import { createAccountCallable } from "../../functions/src/core/callables";

export const benchmarkBaselines = {
  doNothing: onCall(() => null),
  /** The least that a signed-in callable does: the device check and the rate limit. */
  checkAccountOnly: createAccountCallable(
    { name: "checkAccountOnly", input: z.null(), output: z.null() },
    async () => null,
  ),
};
