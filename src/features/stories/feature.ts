import type { Feature } from "@/navigation/routes";
import { StoryViewsScreen } from "./StoryViewsScreen";
import { StoryViewerScreen } from "./viewer/StoryViewerScreen";

export type StoryRoutes = {
  StoryViewer: { authorId: string };
  StoryViews: { storyId: string };
};

export const storiesFeature: Feature<keyof StoryRoutes> = {
  screens: {
    // Not a modal: on iOS that would cover the sheets, dialogs and toasts, which render at the root.
    StoryViewer: {
      component: StoryViewerScreen,
      options: { animation: "fade" },
      path: "stories/:authorId",
    },
    StoryViews: { component: StoryViewsScreen },
  },
};
