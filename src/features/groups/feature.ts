import type { Feature } from "@/navigation/routes";
import { AddGroupMembersScreen } from "./AddGroupMembersScreen";
import { GroupInfoScreen } from "./GroupInfoScreen";
import { NameGroupScreen } from "./NameGroupScreen";
import { NewGroupScreen } from "./NewGroupScreen";
import { RenameGroupScreen } from "./RenameGroupScreen";
import { SafetyNumberScreen } from "./SafetyNumberScreen";

export type GroupRoutes = {
  NewGroup: undefined;
  NameGroup: { userIds: string[] };
  GroupInfo: { conversationId: string };
  AddGroupMembers: { conversationId: string };
  RenameGroup: { conversationId: string; title: string };
  SafetyNumber: { conversationId: string; userId: string };
};

export const groupsFeature: Feature<keyof GroupRoutes> = {
  screens: {
    NewGroup: { component: NewGroupScreen, path: "groups/new" },
    NameGroup: { component: NameGroupScreen },
    GroupInfo: { component: GroupInfoScreen, path: "chats/:conversationId/info" },
    AddGroupMembers: { component: AddGroupMembersScreen },
    RenameGroup: { component: RenameGroupScreen },
    SafetyNumber: { component: SafetyNumberScreen, path: "chats/:conversationId/safety/:userId" },
  },
};
