import type { Feature } from "@/navigation/routes";

export type FriendRoutes = {
  PeopleSearch: undefined;
  Friends: undefined;
  BlockedUsers: undefined;
};

export const friendsFeature: Feature<keyof FriendRoutes> = { screens: {} };
