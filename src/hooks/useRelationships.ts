import { useStore } from "zustand";
import { getBlockedUserIdStore } from "@/services/relationships/blocks";
import { getFriendIdStore } from "@/services/relationships/friendships";
import { useSession } from "./contexts";

/** Everyone whom the user blocked, and everyone who blocked the user. Lists leave them out. */
export function useBlockedUserIds(): ReadonlySet<string> {
  return useStore(getBlockedUserIdStore(useSession()), (state) => state.userIds);
}

export function useFriendIds(): ReadonlySet<string> {
  return useStore(getFriendIdStore(useSession()), (state) => state.userIds);
}
