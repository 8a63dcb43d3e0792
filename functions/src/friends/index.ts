import type { FunctionServices } from "../FunctionServices";
import { syncBlock } from "./blocks";
import { acceptFriendship, countFriends, removeFriendship, requestFriendship } from "./friendships";
import { createPictureCleanup } from "./replacedPictures";
import { indexUser, searchUsers } from "./searchUsers";

export function createFriendsFunctions(services: FunctionServices) {
  return {
    searchUsers,
    indexUser,
    requestFriendship,
    acceptFriendship,
    removeFriendship,
    countFriends,
    syncBlock,
    removeReplacedAvatar: createPictureCleanup(services, "users", "avatar"),
    removeReplacedCover: createPictureCleanup(services, "profiles", "cover"),
  };
}
