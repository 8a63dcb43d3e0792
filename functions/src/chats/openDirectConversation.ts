import { openDirectConversationContract } from "@domain/chats/callables";
import { getPairId } from "@domain/friends/relationship";
import { MINUTE_MS } from "@domain/time";
import { createAccountCallable } from "../core/callables";
import { firestore } from "../core/firebase";
import { createRefusal } from "../core/refusal";
import { getReachableUser } from "../core/relationships";
import { createConversation, findConversation } from "./conversations";

export const openDirectConversation = createAccountCallable(
  openDirectConversationContract,
  async ({ userId }, { account }) => {
    if (userId === account.id) throw createRefusal("invalidInput", "userId must not be the caller");
    await getReachableUser(account, userId);

    const conversationId = getPairId(account.id, userId);
    await firestore.runTransaction(async (transaction) => {
      if (await findConversation(transaction, conversationId)) return;
      await createConversation(transaction, {
        id: conversationId,
        universityId: account.universityId,
        type: "direct",
        memberIds: [account.id, userId],
      });
    });
    return { conversationId };
  },
  { rateLimit: { maxCount: 30, windowMs: MINUTE_MS } },
);
