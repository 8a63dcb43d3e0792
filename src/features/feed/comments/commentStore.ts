import { deleteDoc, doc, serverTimestamp } from "firebase/firestore";
import { z } from "zod";
import { removeCommentContract } from "@domain/feed/callables";
import { commentSchema, createCommentFields, type Comment } from "@domain/feed/comment";
import { idSchema } from "@domain/schemas";
import { createId } from "@/services/crypto/createId";
import { createEntryList } from "@/services/entries/entryList";
import type { EntryList } from "@/services/entries/entryListTypes";
import { queryEntries } from "@/services/entries/queryEntries";
import { createDocumentOnce } from "@/services/firebase/createDocumentOnce";
import { requireNetwork } from "@/services/session/requireNetwork";
import { defineSessionSingleton, type Session } from "@/services/session/session";

const pendingCommentSchema = z.object({ postId: idSchema, text: z.string() });
export type PendingComment = z.infer<typeof pendingCommentSchema>;

const getCommentLists = defineSessionSingleton(() => new Map<string, EntryList<Comment>>());

/** A post's comments, newest first. */
export function getCommentList(session: Session, postId: string): EntryList<Comment> {
  const lists = getCommentLists(session);
  const list =
    lists.get(postId) ??
    createEntryList(session, {
      cacheKey: `comments/${postId}`,
      createQuery: () => queryEntries(session, `posts/${postId}/commentEntries`),
      order: "desc",
      targetPath: `posts/${postId}/comments`,
      schema: commentSchema,
      getOwnerId: (comment) => comment.authorId,
    });
  lists.set(postId, list);
  return list;
}

export const getCommentChannel = defineSessionSingleton((session) =>
  session.writeQueue.openChannel({
    kind: "comment",
    payloadSchema: pendingCommentSchema,
    async send({ id, payload: { postId, text } }) {
      const fields = createCommentFields(session, postId, text);
      await createDocumentOnce(doc(session.firestore, "posts", postId, "comments", id), {
        ...fields,
        createdAt: serverTimestamp(),
      });
      const createdAt = Date.now();
      getCommentList(session, postId).insertItem({ ...fields, id, createdAt }, createdAt);
    },
  }),
);

export function queueComment(session: Session, payload: PendingComment): Promise<void> {
  const orderKey = `comments/${payload.postId}`;
  return getCommentChannel(session).enqueue({ id: createId(), orderKey, payload });
}

/** Deletes the user's own comment, or anyone's comment on the user's own post. */
export async function deleteComment(session: Session, { id, postId, authorId }: Comment) {
  requireNetwork(session);
  if (authorId === session.userId) {
    await deleteDoc(doc(session.firestore, "posts", postId, "comments", id));
  } else {
    await session.call(removeCommentContract, { postId, commentId: id });
  }
  getCommentList(session, postId).removeItem(id);
}
