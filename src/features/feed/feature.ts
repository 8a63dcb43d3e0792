import { ComposerScreen } from "@/features/composer/ComposerScreen";
import { getDraftStore } from "@/features/composer/draft";
import { EditPostScreen } from "@/features/composer/EditPostScreen";
import type { Feature } from "@/navigation/routes";
import { getCommentChannel } from "./comments/commentStore";
import { getPostChannel } from "./postChannel";
import { PostDetailScreen } from "./PostDetailScreen";
import { getFeedList } from "./postLists";
import { ReactionFailureToast } from "./ReactionFailureToast";
import { getReactionChannel, getReactionStore } from "./reactions";
import { SavedPostsScreen } from "./SavedPostsScreen";
import { VideoViewerScreen } from "./video/VideoViewerScreen";

export type FeedRoutes = {
  Composer: { isStory?: boolean } | undefined;
  EditPost: { postId: string };
  PostDetail: { postId: string };
  SavedPosts: undefined;
  VideoViewer: { postId: string };
};

export const feedFeature: Feature<keyof FeedRoutes> = {
  screens: {
    Composer: { component: ComposerScreen, options: { animation: "slide_from_bottom" } },
    EditPost: { component: EditPostScreen, options: { animation: "slide_from_bottom" } },
    PostDetail: { component: PostDetailScreen, path: "posts/:postId" },
    SavedPosts: { component: SavedPostsScreen, path: "saved" },
    VideoViewer: { component: VideoViewerScreen, options: { animation: "fade" } },
  },
  /** Reads the cache before the first screen needs it, and resumes queued writes. */
  start(session) {
    getFeedList(session);
    getReactionStore(session);
    getDraftStore(session);
    getPostChannel(session);
    getCommentChannel(session);
    getReactionChannel(session);
  },
  Overlay: ReactionFailureToast,
};
