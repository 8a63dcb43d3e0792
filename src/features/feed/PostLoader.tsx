import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Post } from "@domain/feed/post";
import { LoadingPlaceholder } from "@/components/LoadingPlaceholder";
import { EmptyState } from "@/components/ui/EmptyState";
import { Header } from "@/components/ui/Header";
import { FailureNotice, OfflineNotice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { PostsSkeleton } from "./PostsSkeleton";
import { usePost } from "./usePost";

interface PostLoaderProps {
  postId: string;
  children(post: Post): ReactNode;
}

/** The loading, failed and not-found states of a screen that is about one post. */
export function PostLoader({ postId, children }: PostLoaderProps) {
  const { t } = useTranslation("feed");
  const { post, failureReason, reload } = usePost(postId);
  if (post) return children(post);
  return (
    <Screen>
      <Header title={t("post.title")} />
      <OfflineNotice />
      <FailureNotice reason={failureReason} onRetry={reload} hasGutter />
      {post === undefined && (
        <LoadingPlaceholder failureReason={failureReason} skeleton={<PostsSkeleton />} />
      )}
      {post === null && (
        <EmptyState
          icon="notFound"
          accent="violet"
          title={t("post.notFoundTitle")}
          message={t("post.notFoundMessage")}
        />
      )}
    </Screen>
  );
}
