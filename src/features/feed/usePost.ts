import { useState } from "react";
import { postSchema, type Post } from "@domain/feed/post";
import { useSession } from "@/hooks/contexts";
import { useBlockedUserIds } from "@/hooks/useRelationships";
import { useRemoteValue } from "@/hooks/useRemoteValue";
import { defineRemoteDocuments } from "@/services/session/remoteValue";
import { listPostLists } from "./postLists";

const getRemotePost = defineRemoteDocuments("posts", postSchema);

interface PostState {
  /** Undefined while it loads; null when it is deleted, denied or a story. */
  post: Post | null | undefined;
  failureReason: string | null;
  reload(): void;
}

/** One live post. Until the server answers, it is the copy in the list that the user came from. */
export function usePost(postId: string): PostState {
  const session = useSession();
  const remotePost = getRemotePost(session, postId);
  const { value, failureReason } = useRemoteValue(remotePost);
  const blockedUserIds = useBlockedUserIds();
  const [listedPost] = useState(() =>
    listPostLists(session)
      .flatMap((list) => list.store.getState().items ?? [])
      .find(({ id }) => id === postId),
  );
  const post = value === undefined ? listedPost : value;
  const isWithheld = post && (post.isStory || blockedUserIds.has(post.authorId));
  return { post: isWithheld ? null : post, failureReason, reload: remotePost.reload };
}
