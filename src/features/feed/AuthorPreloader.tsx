import type { Post } from "@domain/feed/post";
import { useUser } from "@/hooks/useUser";
import { MAX_CACHED_ITEM_COUNT } from "@/services/entries/entryList";

function UserPreloader({ userId }: { userId: string }) {
  useUser(userId);
  return null;
}

/** Loads the authors of the cached posts, so that a card first reached offline still has its name. */
export function AuthorPreloader({ posts = [] }: { posts: Post[] | undefined }) {
  const authorIds = new Set(posts.slice(0, MAX_CACHED_ITEM_COUNT).map((post) => post.authorId));
  return [...authorIds].map((userId) => <UserPreloader key={userId} userId={userId} />);
}
