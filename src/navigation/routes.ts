import type { NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { CallRoutes } from "@/features/calls/feature";
import type { ChatRoutes } from "@/features/chats/feature";
import type { FeedRoutes } from "@/features/feed/feature";
import type { FriendRoutes } from "@/features/friends/feature";
import type { GroupRoutes } from "@/features/groups/feature";
import type { MediaViewerRoutes } from "@/features/mediaViewer/feature";
import type { ModerationRoutes } from "@/features/moderation/feature";
import type { NotificationRoutes } from "@/features/notifications/feature";
import type { PlanRoutes } from "@/features/plans/feature";
import type { ProfileRoutes } from "@/features/profile/feature";
import type { RankingRoutes } from "@/features/ranking/feature";
import type { SettingsRoutes } from "@/features/settings/feature";
import type { StoryRoutes } from "@/features/stories/feature";
import type { Session } from "@/services/session/session";

export type TabName = "Feed" | "Plans" | "Chats" | "Assistant" | "Profile";
export type TabRoutes = Record<TabName, undefined>;

export type RootRoutes = { Tabs: NavigatorScreenParams<TabRoutes> | undefined } & CallRoutes &
  ChatRoutes &
  FeedRoutes &
  FriendRoutes &
  GroupRoutes &
  MediaViewerRoutes &
  ModerationRoutes &
  NotificationRoutes &
  PlanRoutes &
  ProfileRoutes &
  RankingRoutes &
  SettingsRoutes &
  StoryRoutes;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends RootRoutes {}
  }
}

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export interface ScreenDefinition<Name extends keyof RootRoutes> {
  component: ComponentType<ScreenProps<Name>>;
  options?: NativeStackNavigationOptions;
  /** The `quadside://` path that opens the screen, such as `plans/:planId`. */
  path?: string;
}

/** What one directory of `features/` adds to the signed-in app. */
export interface Feature<Names extends keyof RootRoutes = never> {
  screens: { [Name in Names]: ScreenDefinition<Name> };
  /** Begins work that lasts for the whole session, such as a listener or a write channel. */
  start?(session: Session): void;
  /** Rendered above every screen, inside the navigation container. */
  Overlay?: ComponentType;
}
