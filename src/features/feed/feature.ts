import type { Feature } from "@/navigation/routes";

export type FeedRoutes = {
  Composer: { isStory?: boolean } | undefined;
  PostDetail: { postId: string };
  SavedPosts: undefined;
};

export const feedFeature: Feature<keyof FeedRoutes> = { screens: {} };
