import { z } from "zod";
import { defineCallable } from "../callable";
import { idSchema } from "../schemas";

/** Returns the caller's direct conversation with `userId`, and creates it if there is none. */
export const openDirectConversationContract = defineCallable({
  name: "openDirectConversation",
  input: z.object({ userId: idSchema }),
  output: z.object({ conversationId: idSchema }),
});
