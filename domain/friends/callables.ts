import { z } from "zod";
import { defineCallable } from "../callable";
import { idSchema } from "../schemas";

export const MAX_SEARCH_TEXT_LENGTH = 100;

/** Finds classmates by the beginnings of the words in their name or handle. */
export const searchUsersContract = defineCallable({
  name: "searchUsers",
  input: z.object({ text: z.string().max(MAX_SEARCH_TEXT_LENGTH) }),
  output: z.object({ userIds: z.array(idSchema) }),
});

const otherUserSchema = z.object({ userId: idSchema });

/** Accepts instead when the other user has already asked. */
export const requestFriendshipContract = defineCallable({
  name: "requestFriendship",
  input: otherUserSchema,
  output: z.null(),
});

export const acceptFriendshipContract = defineCallable({
  name: "acceptFriendship",
  input: otherUserSchema,
  output: z.null(),
});

/** Declines a request, cancels one, or unfriends. */
export const removeFriendshipContract = defineCallable({
  name: "removeFriendship",
  input: otherUserSchema,
  output: z.null(),
});
