import { createGroup } from "./createGroup";
import { leaveGroup } from "./leaveGroup";
import { addGroupMembers, promoteGroupMember, removeGroupMember, renameGroup } from "./manageGroup";

export function createGroupsFunctions() {
  return {
    createGroup,
    addGroupMembers,
    removeGroupMember,
    promoteGroupMember,
    renameGroup,
    leaveGroup,
  };
}
