import type { Feature } from "@/navigation/routes";

export type StoryRoutes = {
  StoryViewer: { authorId: string };
};

export const storiesFeature: Feature<keyof StoryRoutes> = { screens: {} };
