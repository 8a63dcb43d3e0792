import type { Feature } from "@/navigation/routes";
import { getFriendIdStore } from "@/services/relationships/friendships";
import { BlockedUsersScreen } from "./BlockedUsersScreen";
import { watchBlocks } from "./blocking";
import { FriendsScreen } from "./FriendsScreen";
import { PeopleSearchScreen } from "./PeopleSearchScreen";

export type FriendRoutes = {
  PeopleSearch: undefined;
  Friends: undefined;
  BlockedUsers: undefined;
};

export const friendsFeature: Feature<keyof FriendRoutes> = {
  screens: {
    PeopleSearch: { component: PeopleSearchScreen, path: "search" },
    Friends: { component: FriendsScreen, path: "friends" },
    BlockedUsers: { component: BlockedUsersScreen, path: "blocked" },
  },
  start(session) {
    getFriendIdStore(session);
    watchBlocks(session);
  },
};
