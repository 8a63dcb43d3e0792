import { createGroupContract } from "@domain/groups/callables";
import { HOUR_MS } from "@domain/time";
import { createConversation, findConversation } from "../chats/conversations";
import { postSystemMessage } from "../chats/messages";
import { createAccountCallable } from "../core/callables";
import { firestore } from "../core/firebase";
import { createRefusal } from "../core/refusal";
import { assertReachable, listNewMemberIds } from "./groupAccess";

export const createGroup = createAccountCallable(
  createGroupContract,
  async ({ requestId, title, userIds }, { account }) => {
    const addedIds = listNewMemberIds(userIds, [account.id]);
    if (addedIds.length === 0) {
      throw createRefusal("invalidInput", "userIds must include a user other than the caller");
    }
    await assertReachable(account, addedIds);

    // With the creator in the id, nobody can name another user's conversation.
    const conversationId = `group-${account.id}-${requestId}`;
    await firestore.runTransaction(async (transaction) => {
      if (await findConversation(transaction, conversationId)) return;
      const group = await createConversation(transaction, {
        id: conversationId,
        universityId: account.universityId,
        type: "group",
        title,
        memberIds: [account.id, ...addedIds],
        adminIds: [account.id],
      });
      postSystemMessage(transaction, group, {
        senderId: account.id,
        event: { type: "groupCreated" },
      });
    });
    return { conversationId };
  },
  { rateLimit: { maxCount: 20, windowMs: HOUR_MS } },
);
