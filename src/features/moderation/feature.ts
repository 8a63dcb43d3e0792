import type { Feature } from "@/navigation/routes";
import { ModerationQueueScreen } from "./ModerationQueueScreen";
import { ReportScreen } from "./ReportScreen";

export type ModerationRoutes = {
  Report:
    | { targetType: "user" | "post" | "plan"; targetId: string }
    | { targetType: "comment"; targetId: string; postId: string }
    | { targetType: "message"; targetId: string; conversationId: string };
  ModerationQueue: undefined;
};

export const moderationFeature: Feature<keyof ModerationRoutes> = {
  screens: {
    Report: { component: ReportScreen },
    ModerationQueue: { component: ModerationQueueScreen, path: "moderation" },
  },
};
