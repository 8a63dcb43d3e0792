import { z } from "zod";
import { defineCallable } from "../callable";
import { MAX_MEMBER_COUNT } from "../chats/conversation";
import { createLineSchema, idSchema } from "../schemas";

export const MAX_GROUP_TITLE_LENGTH = 50;

export const groupTitleSchema = createLineSchema(MAX_GROUP_TITLE_LENGTH).min(1, "required");

/** The users to add. The caller is already a member. */
const userIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_MEMBER_COUNT - 1);

const groupInputSchema = z.object({ conversationId: idSchema });
const memberInputSchema = groupInputSchema.extend({ userId: idSchema });

/** The refusal of `createGroup` and `addGroupMembers` when the caller may not message someone. */
export const unreachableRefusalSchema = z.object({
  details: z.object({ reason: z.literal("membersUnreachable"), userIds: z.array(idSchema) }),
});

export const createGroupContract = defineCallable({
  name: "createGroup",
  input: z.object({
    /** Random. A repeated request with the same id returns the same group. */
    requestId: z.string().regex(/^[A-Za-z0-9-]{16,64}$/),
    title: groupTitleSchema,
    userIds: userIdsSchema,
  }),
  output: z.object({ conversationId: idSchema }),
});

export const addGroupMembersContract = defineCallable({
  name: "addGroupMembers",
  input: groupInputSchema.extend({ userIds: userIdsSchema }),
  output: z.null(),
});

export const removeGroupMemberContract = defineCallable({
  name: "removeGroupMember",
  input: memberInputSchema,
  output: z.null(),
});

export const promoteGroupMemberContract = defineCallable({
  name: "promoteGroupMember",
  input: memberInputSchema,
  output: z.null(),
});

export const renameGroupContract = defineCallable({
  name: "renameGroup",
  input: groupInputSchema.extend({ title: groupTitleSchema }),
  output: z.null(),
});

export const leaveGroupContract = defineCallable({
  name: "leaveGroup",
  input: groupInputSchema,
  output: z.null(),
});
