import { authFeature } from "@/features/auth/feature";
import { callsFeature } from "@/features/calls/feature";
import { chatsFeature } from "@/features/chats/feature";
import { feedFeature } from "@/features/feed/feature";
import { friendsFeature } from "@/features/friends/feature";
import { groupsFeature } from "@/features/groups/feature";
import { mediaViewerFeature } from "@/features/mediaViewer/feature";
import { moderationFeature } from "@/features/moderation/feature";
import { notificationsFeature } from "@/features/notifications/feature";
import { plansFeature } from "@/features/plans/feature";
import { profileFeature } from "@/features/profile/feature";
import { rankingFeature } from "@/features/ranking/feature";
import { settingsFeature } from "@/features/settings/feature";
import { storiesFeature } from "@/features/stories/feature";
import type { Session } from "@/services/session/session";
import type { Feature } from "./routes";

export const features: Feature[] = [
  authFeature,
  callsFeature,
  chatsFeature,
  feedFeature,
  friendsFeature,
  groupsFeature,
  mediaViewerFeature,
  moderationFeature,
  notificationsFeature,
  plansFeature,
  profileFeature,
  rankingFeature,
  settingsFeature,
  storiesFeature,
];

export function startFeatures(session: Session): void {
  for (const feature of features) feature.start?.(session);
}
