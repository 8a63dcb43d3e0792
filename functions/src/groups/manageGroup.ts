import {
  addGroupMembersContract,
  promoteGroupMemberContract,
  removeGroupMemberContract,
  renameGroupContract,
} from "@domain/groups/callables";
import { changeMembers, getConversationReference } from "../chats/conversations";
import { postSystemMessage } from "../chats/messages";
import { createAccountCallable } from "../core/callables";
import { createRefusal } from "../core/refusal";
import { assertReachable, listNewMemberIds, updateGroupAsAdmin } from "./groupAccess";

// A request that changes nothing succeeds without a system message, so the app can repeat one.

export const addGroupMembers = createAccountCallable(
  addGroupMembersContract,
  ({ conversationId, userIds }, { account }) =>
    updateGroupAsAdmin(account, conversationId, async (transaction, group) => {
      const addedIds = listNewMemberIds(userIds, group.memberIds);
      if (addedIds.length === 0) return;
      await assertReachable(account, addedIds);
      const updatedGroup = await changeMembers(transaction, group, { addedIds });
      postSystemMessage(transaction, updatedGroup, {
        senderId: account.id,
        event: { type: "membersAdded", userIds: addedIds },
      });
    }),
);

export const removeGroupMember = createAccountCallable(
  removeGroupMemberContract,
  ({ conversationId, userId }, { account }) =>
    updateGroupAsAdmin(account, conversationId, async (transaction, group) => {
      if (userId === account.id) {
        throw createRefusal("invalidInput", "userId must not be the caller; use leaveGroup");
      }
      if (!group.memberIds.includes(userId)) return;
      await changeMembers(transaction, group, { removedIds: [userId] });
      postSystemMessage(transaction, group, {
        senderId: account.id,
        event: { type: "memberRemoved", userId },
      });
    }),
);

export const promoteGroupMember = createAccountCallable(
  promoteGroupMemberContract,
  ({ conversationId, userId }, { account }) =>
    updateGroupAsAdmin(account, conversationId, async (transaction, group) => {
      if (!group.memberIds.includes(userId)) {
        throw createRefusal("notFound", `userId ${userId} is not a member of ${group.id}`);
      }
      if (group.adminIds.includes(userId)) return;
      transaction.update(getConversationReference(group.id), {
        adminIds: [...group.adminIds, userId],
      });
      postSystemMessage(transaction, group, {
        senderId: account.id,
        event: { type: "adminPromoted", userId },
      });
    }),
);

export const renameGroup = createAccountCallable(
  renameGroupContract,
  ({ conversationId, title }, { account }) =>
    updateGroupAsAdmin(account, conversationId, async (transaction, group) => {
      if (title === group.title) return;
      transaction.update(getConversationReference(group.id), { title });
      postSystemMessage(transaction, group, {
        senderId: account.id,
        event: { type: "groupRenamed", title },
      });
    }),
);
